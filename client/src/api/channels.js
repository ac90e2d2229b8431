import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

import { useApiMutation } from './mutations';

/** @typedef {import('./generated/schema').components['schemas']['ChannelResponse']} Channel */

/** Returns the query options for the channels that the user may see. */
export function getChannelsQuery(api, orgId) {
  return {
    queryKey: ['channels', orgId],
    queryFn: async () => (await api.get(`/orgs/${orgId}/channels`)).data.items,
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Channel[]>} */
export function useChannels(orgId) {
  return useQuery(getChannelsQuery(useRuntime().api, orgId));
}

/** Creates a channel from `{name, isPrivate}`. */
export function useCreateChannel(orgId) {
  return useApiMutation((api, body) => api.post(`/orgs/${orgId}/channels`, body), {
    invalidates: ['channels'],
    addsTo: { queryKey: ['channels', orgId] },
  });
}

/** Saves `{name?, isDispatch?}`. */
export function useUpdateChannel(channelId) {
  return useApiMutation((api, patch) => api.patch(`/channels/${channelId}`, patch), {
    invalidates: ['channels'],
  });
}

/** Deletes the channel and its transmission log. */
export function useDeleteChannel(channelId) {
  return useApiMutation((api) => api.delete(`/channels/${channelId}`), { invalidates: ['channels'] });
}

/** Grants (true) or revokes (false) the access of `userId` to a private channel. */
export function useSetChannelAccess(channelId, userId) {
  return useApiMutation(
    (api, hasAccess) =>
      hasAccess
        ? api.put(`/channels/${channelId}/members/${userId}`)
        : api.delete(`/channels/${channelId}/members/${userId}`),
    { invalidates: ['members'] },
  );
}

/** Records a live speaker as the channel's last one, which saves every listener a refetch per transmission. */
export function useRecordLastSpeaker({ orgId, id: channelId }, speakerId) {
  const { queryClient, adapters } = useRuntime();
  useEffect(() => {
    if (!speakerId) return;
    const lastTransmission = { speakerId, startedAt: new Date(adapters.clock.now()).toISOString() };
    // The update renders every user of the channel list in one blocking task, so it waits for the end of speech.
    return () => {
      queryClient.setQueryData(['channels', orgId], (channels) =>
        channels?.map((channel) => (channel.id === channelId ? { ...channel, lastTransmission } : channel)),
      );
    };
  }, [queryClient, adapters, orgId, channelId, speakerId]);
}
