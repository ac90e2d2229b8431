import { WalkieDevice } from 'walkie-device';

// Timer ids are shared with the native module, so every clock uses one table.
const callbacks = new Map();
let lastTimerId = 0;

WalkieDevice.addListener('onTimer', ({ timerId }) => {
  const callback = callbacks.get(timerId);
  callbacks.delete(timerId);
  callback?.();
});

/** Returns the wall clock with native timers, because JavaScript timers stop when the screen is off. */
export function createClock() {
  return {
    now: () => Date.now(),
    setTimeout(callback, delayMs) {
      lastTimerId += 1;
      callbacks.set(lastTimerId, callback);
      WalkieDevice.startTimer(lastTimerId, Math.max(0, delayMs));
      return lastTimerId;
    },
    clearTimeout(timerId) {
      if (callbacks.delete(timerId)) WalkieDevice.cancelTimer(timerId);
    },
  };
}
