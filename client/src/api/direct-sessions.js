import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

import { useApiMutation } from './mutations';

/** Returns the query for `{items, unseenMissedCount}`, the user's recent direct sessions in `orgId`. */
export function useDirectSessions(orgId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['direct-sessions', orgId],
    queryFn: async () => (await api.get(`/orgs/${orgId}/direct-sessions`)).data,
  });
}

/** Clears the count of missed calls on all of the user's devices. */
export function useMarkDirectSessionsSeen(orgId) {
  return useApiMutation((api) => api.post(`/orgs/${orgId}/direct-sessions/seen`), {
    invalidates: ['direct-sessions'],
  });
}

/** Returns the query for a direct session's last transmissions. */
export function useDirectTransmissions(sessionId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['transmissions', sessionId],
    queryFn: async () => (await api.get(`/direct-sessions/${sessionId}/transmissions`)).data.items,
  });
}
