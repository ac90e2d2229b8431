import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';
import { localiseFixes, mergeFixes } from '~/location/member-status';
import { simplifyTrail } from '~/location/trail';

const getLatestFixesKey = (orgId) => ['locations', orgId];

/** Returns the query key of a member's trail. */
export const getTrailKey = (orgId, userId) => ['trail', orgId, userId];

/** Queries the latest fix of each member while `isEnabled`. */
export function useLatestFixes(orgId, isEnabled) {
  const { api, adapters } = useRuntime();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getLatestFixesKey(orgId),
    enabled: isEnabled,
    staleTime: 0,
    // `mergeFixes` already keeps the identity of unchanged fixes, without a deep comparison of hundreds.
    structuralSharing: false,
    async queryFn({ queryKey }) {
      const { items, serverTime } = (await api.get(`/orgs/${orgId}/locations`)).data;
      const cachedFixes = queryClient.getQueryData(queryKey) ?? [];
      // An event can overtake the response.
      const laterFixes = cachedFixes.filter((fix) => fix.serverTimeMs > Date.parse(serverTime));
      return mergeFixes(localiseFixes(items, { serverTime, nowMs: adapters.clock.now() }), laterFixes);
    },
  });
}

/** Applies the socket's `loc` event to the cached fixes. */
export function applyLocationEvent(queryClient, { orgId, event: { fixes, serverTime }, nowMs }) {
  queryClient.setQueryData(
    getLatestFixesKey(orgId),
    (cachedFixes) => cachedFixes && mergeFixes(cachedFixes, localiseFixes(fixes, { serverTime, nowMs })),
  );
}

/** Queries the positions of a member's last 24 hours while `isEnabled`. */
export function useTrailPositions(orgId, userId, isEnabled) {
  const { api } = useRuntime();

  return useQuery({
    queryKey: getTrailKey(orgId, userId),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
    queryFn: async () => simplifyTrail((await api.get(`/orgs/${orgId}/members/${userId}/trail`)).data.items),
  });
}
