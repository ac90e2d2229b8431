import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

/** @typedef {import('./generated/schema').components['schemas']['TransmissionResponse']} Transmission */

/** Returns the query options for a channel's last transmissions. */
function getTransmissionsQuery(api, channelId) {
  return {
    queryKey: ['transmissions', channelId],
    queryFn: async () => (await api.get(`/channels/${channelId}/transmissions`)).data.items,
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Transmission[]>} */
export function useTransmissions(channelId) {
  return useQuery(getTransmissionsQuery(useRuntime().api, channelId));
}
