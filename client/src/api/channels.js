import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the query options for the channels that the user may see. */
export function getChannelsQuery(api, orgId) {
  return {
    queryKey: ['channels', orgId],
    queryFn: async () => (await api.get(`/orgs/${orgId}/channels`)).data.items,
  };
}

/** Queries the channels that the user may see. */
export function useChannels(orgId) {
  return useQuery(getChannelsQuery(useRuntime().api, orgId));
}
