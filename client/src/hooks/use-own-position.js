import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';
import { useLocationSharing } from '~/hooks/use-location-sharing';
import { useSession } from '~/hooks/use-session';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the user's position for distances: their shared fix, else the device's cached one, else null. */
export function useOwnPosition(entries) {
  const { locationSharing } = useRuntime();
  const { userId } = useSession();
  const { access } = useLocationSharing();
  const ownEntry = entries.find((entry) => entry.userId === userId);
  const isLive = Boolean(ownEntry && !ownEntry.isSharingOff && !ownEntry.isStale);
  const { data: deviceFix } = useQuery({
    queryKey: ['deviceFix', access],
    queryFn: locationSharing.getLatestFix,
    enabled: !isLive,
    networkMode: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return (isLive ? ownEntry.fix : (deviceFix ?? ownEntry?.fix)) ?? null;
}
