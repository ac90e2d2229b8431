import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { OrganisationContext } from '~/contexts/organisation-context';
import { useRuntime } from '~/contexts/runtime-context';
import { useSession } from '~/hooks/use-session';

import { useApiMutation } from './mutations';

/** @typedef {import('./generated/schema').components['schemas']['OrganisationResponse']} Organisation */

/** Returns the query options for the user's organisations. */
export function getOrganisationsQuery(api) {
  return { queryKey: ['organisations'], queryFn: async () => (await api.get('/orgs')).data.items };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Organisation[]>} */
export function useOrganisations() {
  return useQuery(getOrganisationsQuery(useRuntime().api));
}

/** Returns the selected organisation, or null outside the `(organisation)` layout. */
export function useOrganisation() {
  return useContext(OrganisationContext);
}

const LIST_CHANGE = { invalidates: ['organisations'] };
const LIST_ADDITION = { ...LIST_CHANGE, addsTo: { queryKey: ['organisations'] } };

/** Creates an organisation from `{name}`. */
export function useCreateOrganisation() {
  return useApiMutation((api, body) => api.post('/orgs', body), LIST_ADDITION);
}

/** Redeems the invite `{code}` and resolves to its organisation. */
export function useJoinOrganisation() {
  return useApiMutation((api, body) => api.post('/orgs/join', body), LIST_ADDITION);
}

/** Saves `{name?, plan?}`. */
export function useUpdateOrganisation(orgId) {
  return useApiMutation((api, patch) => api.patch(`/orgs/${orgId}`, patch), LIST_CHANGE);
}

/** Makes the member with the given user id the owner. */
export function useTransferOwnership(orgId) {
  return useApiMutation((api, userId) => api.post(`/orgs/${orgId}/transfer`, { userId }), {
    invalidates: ['organisations', 'members'],
  });
}

/** Ends the signed-in user's membership. */
export function useLeaveOrganisation(orgId) {
  const { userId } = useSession();
  return useApiMutation((api) => api.delete(`/orgs/${orgId}/members/${userId}`), LIST_CHANGE);
}

/** Deletes the organisation for all its members. */
export function useDeleteOrganisation(orgId) {
  return useApiMutation((api) => api.delete(`/orgs/${orgId}`), LIST_CHANGE);
}
