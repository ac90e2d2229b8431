import { useEffect } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Keeps the display on while the component is mounted. */
export function useKeepAwake() {
  const { keepAwake, appState } = useRuntime().adapters;

  useEffect(() => {
    keepAwake.activate();
    // A browser releases the wake lock whenever the tab is hidden.
    const unsubscribe = appState.subscribe((isActive) => isActive && keepAwake.activate());
    return () => {
      unsubscribe();
      keepAwake.deactivate();
    };
  }, [appState, keepAwake]);
}
