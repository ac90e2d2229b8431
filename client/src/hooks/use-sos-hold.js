import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the time at which the current hold on an SOS button started, or null. */
export function useSosHold() {
  const { hold } = useRuntime().sos;
  return useSyncExternalStore(hold.subscribe, hold.getStartTimeMs);
}
