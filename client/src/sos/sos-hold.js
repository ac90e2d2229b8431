import { createEmitter } from '~/utils/emitter';
import { createTimeout } from '~/utils/timeout';

const TICK_INTERVAL_MS = 500;

/** The feedback of a hold on an SOS button: its start time, for the ring, and a haptic tick. */
export function createSosHold({ clock, haptics }) {
  const changes = createEmitter();
  const tickTimeout = createTimeout(clock);
  let startedAtMs = null;

  // The haptics setting does not apply: a sender who cannot see the screen has no other feedback.
  function playTick() {
    haptics.play('granted');
    tickTimeout.start(playTick, TICK_INTERVAL_MS);
  }

  return {
    getStartTimeMs: () => startedAtMs,
    subscribe: changes.subscribe,
    start() {
      startedAtMs = clock.now();
      playTick();
      changes.emit();
    },
    stop() {
      startedAtMs = null;
      tickTimeout.cancel();
      changes.emit();
    },
  };
}
