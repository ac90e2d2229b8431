import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useMembers } from '~/api/members';
import { useRuntime } from '~/contexts/runtime-context';
import { useLiveFixes } from '~/hooks/use-live-fixes';
import { useNow } from '~/hooks/use-now';
import { useRadio } from '~/hooks/use-radio';
import { useSosAlerts } from '~/hooks/use-sos-alerts';
import { createMemberEntry } from '~/location/member-status';
import { getAlertFix } from '~/sos/alert-fix';

const AGE_REFRESH_INTERVAL_MS = 2000;

/**
 * Returns one `MemberEntry` per member, live while the screen has focus, and the `query` whose state
 * (loading, offline, failed) a screen shows.
 */
export function useMemberLocations(orgId) {
  const { radio } = useRuntime();
  const isFocused = useIsFocused();
  const membersQuery = useMembers(orgId);
  const fixesQuery = useLiveFixes(orgId, isFocused);
  const alerts = useSosAlerts(orgId);
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const onlineMembers = useRadio((snapshot) => snapshot.onlineMembers);
  const overview = useRadio((snapshot) => snapshot.overview);
  const members = membersQuery.data;
  const fixes = fixesQuery.data;

  useEffect(() => (isFocused ? radio.watchTopic('overview') : undefined), [isFocused, radio]);

  const entries = useMemo(() => {
    const fixesByUserId = new Map(fixes?.map((fix) => [fix.userId, fix]));
    for (const alert of alerts)
      fixesByUserId.set(alert.userId, getAlertFix(alert, fixesByUserId.get(alert.userId)));
    const channelKeysByUserId = new Map(onlineMembers?.map(({ userId, channelKey }) => [userId, channelKey]));
    const speakerIds = new Set(Object.values(overview).map(({ holderId }) => holderId));
    return (members ?? []).map((member) =>
      createMemberEntry(member, fixesByUserId.get(member.userId), nowMs, {
        isOnline: onlineMembers ? channelKeysByUserId.has(member.userId) : member.isOnline,
        channelKey: channelKeysByUserId.get(member.userId),
        isSpeaking: speakerIds.has(member.userId),
        isSos: alerts.some(({ userId }) => userId === member.userId),
      }),
    );
  }, [members, fixes, alerts, nowMs, onlineMembers, overview]);

  return { entries, query: members ? fixesQuery : membersQuery };
}
