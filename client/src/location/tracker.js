import { createWatchdog } from './watchdog';

const USABLE_ACCESS = new Set(['granted', 'whileInUse', 'approximate']);
/** The first timeout is often a tunnel; the second means that a restart did not help. */
const WARNING_TIMEOUT_COUNT = 2;

/** Returns whether the platform delivers locations under `access`. */
export const isAccessUsable = (access) => USABLE_ACCESS.has(access);

/**
 * Keeps the platform's location updates in step with `setIntervalMs`, the permission and the watchdog.
 * `onChange` receives changes of `{access, isStalled}`; `onStall` is called once per stall.
 */
export function createTracker({
  location,
  appState,
  clock,
  getNotification,
  onChange,
  onStall,
  reportError,
}) {
  let intervalMs = null;
  // Undefined until the first reconciliation: the OS may have restored the task of an earlier launch.
  let appliedConfiguration;
  let pendingOperation = Promise.resolve();

  const watchdog = createWatchdog({
    clock,
    onTimeout(timeoutCount) {
      onChange({ isStalled: true });
      if (timeoutCount === WARNING_TIMEOUT_COUNT) onStall();
      reconcile({ isRestart: true });
    },
  });

  async function applyConfiguration({ isRestart }) {
    const access = await location.getAccess();
    onChange({ access });
    const configuration = intervalMs !== null && isAccessUsable(access) ? `${intervalMs} ${access}` : null;
    if (configuration === appliedConfiguration && !(isRestart && configuration)) return;

    if (configuration === null) {
      await location.stopUpdates();
      appliedConfiguration = null;
      return;
    }
    if (!appState.isActive()) await location.showNotification(getNotification());
    if (appState.isActive() || isRestart) {
      // Android starts the service with the persistent notification only from the foreground, so a restart in
      // the background is repeated on return.
      appliedConfiguration = undefined;
      await location.startUpdates({ intervalMs, notification: getNotification() });
      if (appState.isActive()) appliedConfiguration = configuration;
    }
  }

  function reconcile({ isRestart = false } = {}) {
    pendingOperation = pendingOperation.then(() => applyConfiguration({ isRestart })).catch(reportError);
    return pendingOperation;
  }

  function resetWatchdog() {
    if (intervalMs === null) watchdog.stop();
    else watchdog.reset(intervalMs);
    onChange({ isStalled: false });
  }

  return {
    /** Reads the permission again and starts or stops updates to match. */
    reconcile,
    /** Records that the platform delivered a location. */
    resetWatchdog,
    /** Sets the interval between fixes; null stops tracking. */
    setIntervalMs(nextIntervalMs) {
      intervalMs = nextIntervalMs;
      resetWatchdog();
      return reconcile();
    },
  };
}
