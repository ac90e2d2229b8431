import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, updated every `intervalMs`. For display only. */
export function useNow(intervalMs) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timerId = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs]);

  return nowMs;
}
