import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { getDashboardEntries } from '~/dispatch/dashboard-entries';
import { useMemberLocations } from '~/hooks/use-member-locations';
import { useRadio } from '~/hooks/use-radio';
import { BROADCAST_KEY } from '~/realtime/radio-state';

const selectMember = (userId) => router.setParams({ userId: userId ?? undefined });
const setChannelFilter = (channelId) => router.setParams({ channel: channelId ?? undefined });

/** Returns the dashboard's live entries. The filter and the selection are route parameters. */
export function useDashboard() {
  const { id: orgId } = useOrganisation();
  const params = useLocalSearchParams();
  const { query, entries: allEntries } = useMemberLocations(orgId);
  const overview = useRadio((snapshot) => snapshot.overview);
  const broadcasterId = useRadio(({ floors }) => floors[BROADCAST_KEY]?.holderId);
  const filterChannel = useChannels(orgId).data?.find(({ id }) => id === params.channel);
  const channelId = filterChannel?.id;

  const entries = useMemo(() => {
    const speakingKeysByUserId = new Map([
      ...Object.values(overview).map(({ holderId, channelKey }) => [holderId, channelKey]),
      [broadcasterId, BROADCAST_KEY],
    ]);
    return getDashboardEntries(allEntries, { speakingKeysByUserId, channelId });
  }, [allEntries, overview, broadcasterId, channelId]);

  return {
    query,
    entries,
    hasAlerts: entries.some(({ isSos }) => isSos),
    filterChannel,
    setChannelFilter,
    selectedEntry: entries.find(({ userId, fix }) => fix && userId === params.userId),
    selectMember,
  };
}
