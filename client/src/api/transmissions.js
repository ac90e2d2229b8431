import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the query options for a channel's last transmissions. */
export function getTransmissionsQuery(api, channelId) {
  return {
    queryKey: ['transmissions', channelId],
    queryFn: async () => (await api.get(`/channels/${channelId}/transmissions`)).data.items,
  };
}

/** Queries a channel's last transmissions. */
export function useTransmissions(channelId) {
  return useQuery(getTransmissionsQuery(useRuntime().api, channelId));
}
