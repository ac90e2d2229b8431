import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

import { useApiMutation } from './mutations';

/** @typedef {import('./generated/schema').components['schemas']['InviteResponse']} Invite */
/** @typedef {import('./generated/schema').components['schemas']['InvitePreview']} InvitePreview */

/** @returns {import('@tanstack/react-query').UseQueryResult<Invite[]>} The open invites. Supervisors only. */
export function useInvites(orgId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['invites', orgId],
    queryFn: async () => (await api.get(`/orgs/${orgId}/invites`)).data.items,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<InvitePreview>} Idle while `code` is null. */
export function useInvitePreview(code) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['invitePreview', code],
    queryFn: async () => (await api.get(`/invites/${encodeURIComponent(code)}`)).data,
    enabled: Boolean(code),
  });
}

/** Creates an invite from `{role, usesLeft, email?}`. */
export function useCreateInvite(orgId) {
  return useApiMutation((api, invite) => api.post('/invites', { ...invite, orgId }), {
    invalidates: ['invites'],
    addsTo: { queryKey: ['invites', orgId], idField: 'code' },
  });
}

/** Revokes the invite `code`. */
export function useRevokeInvite(code) {
  return useApiMutation((api) => api.delete(`/invites/${code}`), { invalidates: ['invites'] });
}
