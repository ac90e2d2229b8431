import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

import { useApiMutation } from './mutations';

/** @typedef {import('./generated/schema').components['schemas']['MemberResponse']} Member */

/** Returns the query options for an organisation's members. */
export function getMembersQuery(api, orgId) {
  return {
    queryKey: ['members', orgId],
    queryFn: async () => (await api.get(`/orgs/${orgId}/members`)).data.items,
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Member[]>} */
export function useMembers(orgId) {
  return useQuery(getMembersQuery(useRuntime().api, orgId));
}

/** Returns the member `userId`, or undefined while loading and after their removal. */
export function useMember(orgId, userId) {
  return useMembers(orgId).data?.find((member) => member.userId === userId);
}

/** Gives the member `userId` a role. */
export function useChangeRole(orgId, userId) {
  return useApiMutation((api, role) => api.patch(`/orgs/${orgId}/members/${userId}`, { role }), {
    invalidates: ['members'],
  });
}

/** Removes the member `userId`. */
export function useRemoveMember(orgId, userId) {
  return useApiMutation((api) => api.delete(`/orgs/${orgId}/members/${userId}`), {
    invalidates: ['members'],
  });
}
