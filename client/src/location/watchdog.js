import { createTimeout } from '~/utils/timeout';

const MIN_TIMEOUT_MS = 45_000;
const TIMEOUT_INTERVAL_COUNT = 2.5;

/** Returns how long the platform may stay silent before tracking counts as stalled. */
export function getWatchdogTimeoutMs(intervalMs) {
  return Math.max(MIN_TIMEOUT_MS, TIMEOUT_INTERVAL_COUNT * intervalMs);
}

/** Returns a watchdog that calls `onTimeout(timeoutCount)` after each timeout since the last `reset`. */
export function createWatchdog({ clock, onTimeout }) {
  const timeout = createTimeout(clock);

  function scheduleTimeout(timeoutMs, timeoutCount) {
    timeout.start(() => {
      scheduleTimeout(timeoutMs, timeoutCount + 1);
      onTimeout(timeoutCount);
    }, timeoutMs);
  }

  return {
    stop: timeout.cancel,
    reset: (intervalMs) => scheduleTimeout(getWatchdogTimeoutMs(intervalMs), 1),
  };
}
