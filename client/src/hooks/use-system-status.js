import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/**
 * Returns `[status, refreshStatus]` for a value that the user changes in the system settings. The status
 * is undefined at first, and is read again whenever the app returns to the foreground.
 * @param {() => Promise<unknown>} readStatus Must keep its identity between renders.
 */
export function useSystemStatus(readStatus) {
  const { appState } = useRuntime().adapters;
  const [status, setStatus] = useState();
  const refreshStatus = useCallback(() => readStatus().then(setStatus), [readStatus]);

  useEffect(() => {
    refreshStatus();
    return appState.subscribe((isActive) => isActive && refreshStatus());
  }, [appState, refreshStatus]);

  return [status, refreshStatus];
}
