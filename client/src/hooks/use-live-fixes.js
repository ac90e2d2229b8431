import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyLocationEvent, useLatestFixes } from '~/api/locations';
import { useRuntime } from '~/contexts/runtime-context';

/** Queries the latest fixes of the selected organisation `orgId`, and follows them while `isEnabled`. */
export function useLiveFixes(orgId, isEnabled) {
  const { radio, adapters } = useRuntime();
  const queryClient = useQueryClient();

  // Only an open map receives the organisation's fixes, which would otherwise drain every phone in a pocket.
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscriptions = [
      radio.watchTopic('loc'),
      radio.onEvent('loc', (event) =>
        applyLocationEvent(queryClient, { orgId, event, nowMs: adapters.clock.now() }),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isEnabled, radio, queryClient, orgId, adapters]);

  return useLatestFixes(orgId, isEnabled);
}
