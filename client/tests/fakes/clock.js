/** A clock that moves only in `advance`, which runs the due timers in order. */
export function createFakeClock(startMs = Date.UTC(2027, 0, 11, 9)) {
  const timers = new Map();
  let nowMs = startMs;
  let lastTimerId = 0;

  const findNextTimer = (endMs) =>
    [...timers.values()].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const id = ++lastTimerId;
      timers.set(id, { id, callback, dueMs: nowMs + Math.max(0, delayMs) });
      return id;
    },
    clearTimeout: (timerId) => void timers.delete(timerId),
    advance(durationMs) {
      const endMs = nowMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer.id);
        nowMs = timer.dueMs;
        timer.callback();
      }
      nowMs = endMs;
    },
    getTimerCount: () => timers.size,
  };
}
