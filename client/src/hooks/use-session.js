import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** @returns {{status: 'loading' | 'signedOut' | 'signedIn', userId: string | null}} */
export function useSession() {
  const { session } = useRuntime();
  return useSyncExternalStore(session.subscribe, session.getSnapshot);
}
