/** Returns a restartable timeout on `clock`. `start` replaces a pending callback. */
export function createTimeout(clock) {
  let handle = null;

  function cancel() {
    if (handle !== null) clock.clearTimeout(handle);
    handle = null;
  }

  function start(callback, delayMs) {
    cancel();
    handle = clock.setTimeout(() => {
      handle = null;
      callback();
    }, delayMs);
  }

  return { start, cancel, isPending: () => handle !== null };
}
