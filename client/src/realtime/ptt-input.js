/** Longer than the delay before a held key starts to repeat. */
export const KEY_REPEAT_WINDOW_MS = 700;

/**
 * Turns the downs and ups of every source (screen, keyboard, hardware key, headset, BLE button) into
 * starts and stops of the one transmitter.
 */
export function createPttInput({ transmitter, clock, getTalkMode, startPress }) {
  const lastDownMsBySource = new Map();
  const interceptors = new Set();

  function registerDown(source, isLatched) {
    const lastDownMs = lastDownMsBySource.get(source);
    lastDownMsBySource.set(source, clock.now());
    if (lastDownMs === undefined) return { isRepeat: false };
    // Toggle mode serves buttons that send no key-up, so only a quick second down is a repeat.
    return { isRepeat: !isLatched || clock.now() - lastDownMs < KEY_REPEAT_WINDOW_MS };
  }

  /**
   * @param {string} source
   * @param {object} [options]
   * @param {{channelKey: string, sosAlertId?: string}} [options.target] Replaces the default target.
   * @param {'hold' | 'toggle'} [options.mode] Replaces the talk mode. `toggle` expects no `release`.
   */
  function press(source, { target, mode } = {}) {
    const isLatched = (mode ?? getTalkMode()) === 'toggle';
    if (mode !== 'toggle' && registerDown(source, isLatched).isRepeat) return;
    if ([...interceptors].some((interceptor) => interceptor(source))) return;
    const activePress = transmitter.getActivePress();
    if (!activePress) startPress({ source, target, isLatched });
    else if (activePress.isLatched) transmitter.stop();
  }

  /** Ends the hold of `source`. A latched transmission continues. */
  function release(source) {
    lastDownMsBySource.delete(source);
    const activePress = transmitter.getActivePress();
    if (activePress?.source === source && !activePress.isLatched) transmitter.stop();
  }

  /** Lets `interceptor` consume a press by returning true, until the returned function is called. */
  function interceptPress(interceptor) {
    interceptors.add(interceptor);
    return () => {
      interceptors.delete(interceptor);
    };
  }

  return { press, release, interceptPress };
}
