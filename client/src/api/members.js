import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the query options for an organisation's members. */
export function getMembersQuery(api, orgId) {
  return {
    queryKey: ['members', orgId],
    queryFn: async () => (await api.get(`/orgs/${orgId}/members`)).data.items,
  };
}

/** Queries an organisation's members. */
export function useMembers(orgId) {
  return useQuery(getMembersQuery(useRuntime().api, orgId));
}

/** Returns the member `userId`, or undefined while loading and after their removal. */
export function useMember(orgId, userId) {
  return useMembers(orgId).data?.find((member) => member.userId === userId);
}
