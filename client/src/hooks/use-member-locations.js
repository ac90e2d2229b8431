import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { applyLocationEvent, useLatestFixes } from '~/api/locations';
import { useMembers } from '~/api/members';
import { useRuntime } from '~/contexts/runtime-context';
import { useNow } from '~/hooks/use-now';
import { useRadio } from '~/hooks/use-radio';
import { createMemberEntry } from '~/location/member-status';

const AGE_REFRESH_INTERVAL_MS = 2000;

/**
 * Returns one `MemberEntry` per member, live while the screen has focus, and the `query` whose state
 * (loading, offline, failed) a screen shows.
 */
export function useMemberLocations(orgId) {
  const { radio, adapters } = useRuntime();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const membersQuery = useMembers(orgId);
  const fixesQuery = useLatestFixes(orgId, isFocused);
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const onlineMembers = useRadio((snapshot) => snapshot.onlineMembers);
  const overview = useRadio((snapshot) => snapshot.overview);
  const members = membersQuery.data;
  const fixes = fixesQuery.data;

  // Only an open map receives the organisation's fixes, which would otherwise drain every phone in a pocket.
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscriptions = [
      radio.watchTopic('loc'),
      radio.watchTopic('overview'),
      radio.onEvent('loc', (event) =>
        applyLocationEvent(queryClient, { orgId, event, nowMs: adapters.clock.now() }),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isFocused, radio, queryClient, orgId, adapters]);

  const entries = useMemo(() => {
    const fixesByUserId = new Map(fixes?.map((fix) => [fix.userId, fix]));
    const channelKeysByUserId = new Map(onlineMembers?.map(({ userId, channelKey }) => [userId, channelKey]));
    const speakerIds = new Set(Object.values(overview).map(({ holderId }) => holderId));
    return (members ?? []).map((member) =>
      createMemberEntry(member, fixesByUserId.get(member.userId), nowMs, {
        isOnline: onlineMembers ? channelKeysByUserId.has(member.userId) : member.isOnline,
        channelKey: channelKeysByUserId.get(member.userId),
        isSpeaking: speakerIds.has(member.userId),
      }),
    );
  }, [members, fixes, nowMs, onlineMembers, overview]);

  return { entries, query: members ? fixesQuery : membersQuery };
}
