import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { OrganisationContext } from '~/contexts/organisation-context';
import { useRuntime } from '~/contexts/runtime-context';

/** Returns the query options for the user's organisations. */
export function getOrganisationsQuery(api) {
  return { queryKey: ['organisations'], queryFn: async () => (await api.get('/orgs')).data.items };
}

/** Queries the user's organisations. */
export function useOrganisations() {
  return useQuery(getOrganisationsQuery(useRuntime().api));
}

/** Returns the selected organisation, or null outside the `(organisation)` layout. */
export function useOrganisation() {
  return useContext(OrganisationContext);
}
