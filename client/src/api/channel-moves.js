import { useApiMutation } from './mutations';

/** Moves `userId` to `{channelId}`. With `grantsAccess`, it first gives them access to that private channel. */
export function useMoveMember(orgId, userId) {
  return useApiMutation(async (api, { channelId, grantsAccess }) => {
    if (grantsAccess) await api.put(`/channels/${channelId}/members/${userId}`);
    return api.post(`/orgs/${orgId}/members/${userId}/move`, { channelId });
  });
}
