import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** The phone SDKs report a refused key only by never finishing their tiles. */
export const TILE_TIMEOUT_MS = 12_000;

/**
 * Tracks whether the map can show tiles. `status` is 'unconfigured', 'loading', 'loaded' or 'failed'. Pass the
 * result to `MapCanvas`, and keep that mounted under any fallback: tiles that arrive late restore the map.
 */
export function useMapTiles() {
  const { map, clock, network } = useRuntime().adapters;
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [outcome, setOutcome] = useState('loading');

  useEffect(() => {
    if (outcome !== 'loading') return undefined;
    const timerId = clock.setTimeout(() => setOutcome('timedOut'), TILE_TIMEOUT_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, outcome]);

  const handlers = useMemo(
    () => ({
      // Google still draws placeholder tiles after it has refused a key.
      onLoaded: () => setOutcome((current) => (current === 'error' ? current : 'loaded')),
      onError: () => setOutcome('error'),
    }),
    [],
  );

  function getStatus() {
    if (!map.isConfigured) return 'unconfigured';
    if (outcome === 'loaded') return 'loaded';
    return outcome === 'loading' && isOnline ? 'loading' : 'failed';
  }

  const status = getStatus();
  return { status, isAvailable: status === 'loading' || status === 'loaded', ...handlers };
}
