/** Runs every promise callback that is ready, under real timers. */
export const flushPromises = () => new Promise(setImmediate);

/** Runs every promise callback and timer that is ready, under Jest's fake timers. */
export const flushFakeTimers = () => jest.advanceTimersByTimeAsync(0);
