import { useEffect, useState } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the time in epoch milliseconds, updated every `intervalMs`. For display only. */
export function useNow(intervalMs) {
  const { clock } = useRuntime().adapters;
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    // Unlike the clock's timers, setInterval stops while the screen is off, which suits a display.
    const timerId = setInterval(() => setNowMs(clock.now()), intervalMs);
    return () => clearInterval(timerId);
  }, [clock, intervalMs]);

  return nowMs;
}
