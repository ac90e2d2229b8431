import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

/** Queries who may join a channel. The key starts with `members`, so a change of members refreshes it. */
export function useChannelMembers(channelId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['members', 'byChannel', channelId],
    queryFn: async () => (await api.get(`/channels/${channelId}/members`)).data.items,
  });
}
