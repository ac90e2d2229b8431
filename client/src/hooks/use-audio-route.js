import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/**
 * Returns the route in use, which differs from the setting while its headset is missing.
 * @returns {{route: 'speaker' | 'earpiece' | 'bluetooth' | 'wired' | null, headsets: ('bluetooth' | 'wired')[]}}
 */
export function useAudioRoute() {
  const { audioRoute } = useRuntime().device;
  return useSyncExternalStore(audioRoute.subscribe, audioRoute.getSnapshot);
}
