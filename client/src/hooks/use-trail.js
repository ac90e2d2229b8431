import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getTrailKey, useTrailPositions } from '~/api/locations';
import { useOrganisation } from '~/api/organisations';
import { useSession } from '~/hooks/use-session';
import { extendTrail } from '~/location/trail';
import { isPremium, isSupervisor } from '~/utils/permissions';

function getTrailAccess(organisation, isOwn) {
  if (isOwn) return 'allowed';
  if (!isSupervisor(organisation)) return 'denied';
  return isPremium(organisation) ? 'allowed' : 'locked';
}

/**
 * Returns the 24 h trail of `entry` (which may be undefined), extended by each live fix.
 * `access` is 'allowed', 'locked' (needs premium) or 'denied'.
 */
export function useTrail(entry) {
  const organisation = useOrganisation();
  const queryClient = useQueryClient();
  const { userId, fix } = entry ?? {};
  const access = getTrailAccess(organisation, useSession().userId === userId);
  const isEnabled = Boolean(userId) && access === 'allowed';
  const { data, isError, isPaused, refetch } = useTrailPositions(organisation.id, userId, isEnabled);

  useEffect(() => {
    if (!fix) return;
    queryClient.setQueryData(
      getTrailKey(organisation.id, userId),
      (trail) => trail && extendTrail(trail, fix),
    );
  }, [queryClient, organisation.id, userId, fix]);

  return { access, positions: isEnabled ? data : undefined, isError: isError || isPaused, refetch };
}
