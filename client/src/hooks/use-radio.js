import { useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/**
 * Returns a part of the radio's snapshot. `selector` must return a primitive or an existing object.
 * @template T
 * @param {(snapshot: import('~/realtime/radio-state').RadioSnapshot) => T} selector
 * @returns {T}
 */
export function useRadio(selector) {
  const { radio } = useRuntime();
  return useSyncExternalStore(radio.subscribe, () => selector(radio.getSnapshot()));
}
