import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** @returns {import('~/direct/direct-talk').DirectTalkSnapshot} */
export function useDirectTalk() {
  const { directTalk } = useRuntime();
  return useSyncExternalStore(directTalk.subscribe, directTalk.getSnapshot);
}
