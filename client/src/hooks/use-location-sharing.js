import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns `{access, isStalled}` of this device's location sharing. */
export function useLocationSharing() {
  const { locationSharing } = useRuntime();
  return useSyncExternalStore(locationSharing.subscribe, locationSharing.getSnapshot);
}
