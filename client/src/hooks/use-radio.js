import { startTransition, useEffect, useReducer } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/**
 * Returns a part of the radio's snapshot. `selector` must return equal values for the same snapshot.
 *
 * Audio shares the JavaScript thread with React, and the snapshot changes just when speech starts.
 * `useSyncExternalStore` would render in one blocking task; a transition yields to audio every 5 ms.
 * @template T
 * @param {(snapshot: import('~/realtime/radio-state').RadioSnapshot) => T} selector
 * @param {(left: T, right: T) => boolean} [isEqual]
 * @returns {T}
 */
export function useRadio(selector, isEqual = Object.is) {
  const { radio } = useRuntime();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  const value = selector(radio.getSnapshot());

  useEffect(() => {
    function renderIfChanged() {
      if (!isEqual(selector(radio.getSnapshot()), value)) startTransition(requestRender);
    }
    // The snapshot can change between the render and this effect.
    renderIfChanged();
    return radio.subscribe(renderIfChanged);
  });

  return value;
}
