import { showToast } from '~/redux/toasts-slice';
import { createEmitter } from '~/utils/emitter';
import { createTimeout } from '~/utils/timeout';

const TICK_INTERVAL_MS = 500;

/** The feedback of a hold on an SOS button: its start time, for the ring, and a haptic tick. */
export function createSosHold({ adapters, store, i18n }) {
  const { clock, haptics } = adapters;
  const changes = createEmitter();
  const tickTimeout = createTimeout(clock);
  let startedAtMs = null;

  // The haptics setting does not apply: a sender who cannot see the screen has no other feedback.
  function playTick() {
    haptics.play('granted');
    tickTimeout.start(playTick, TICK_INTERVAL_MS);
  }

  function stop() {
    startedAtMs = null;
    tickTimeout.cancel();
    changes.emit();
  }

  return {
    getStartTimeMs: () => startedAtMs,
    subscribe: changes.subscribe,
    start() {
      startedAtMs = clock.now();
      playTick();
      changes.emit();
    },
    stop,
    /** Ends a hold that has sent nothing, and tells the user so. It does nothing after `stop`. */
    abort() {
      if (startedAtMs === null) return;
      stop();
      haptics.play('error');
      store.dispatch(showToast({ message: i18n.t('sos.button.releasedEarly') }));
    },
  };
}
