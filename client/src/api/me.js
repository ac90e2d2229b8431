import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';
import { useSession } from '~/hooks/use-session';

/** Returns the query options for the signed-in user. */
export function getMeQuery(api) {
  return { queryKey: ['me'], queryFn: async () => (await api.get('/me')).data };
}

/** Queries the signed-in user. */
export function useMe() {
  const { status } = useSession();
  return useQuery({ ...getMeQuery(useRuntime().api), enabled: status === 'signedIn' });
}
