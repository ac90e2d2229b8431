import { FlashList } from '@shopify/flash-list';

import { ChannelMemberRow } from '~/components/talk/channel-member-row';
import { useChannelActivity } from '~/hooks/use-channel-activity';

/** The `members` of a channel, those who are on it first. */
export function ChannelMemberList({ channelId, members }) {
  const { onlineUserIds, speakerId } = useChannelActivity(channelId);
  const onlineIds = new Set(onlineUserIds);
  const rows = members
    .map((member) => ({
      member,
      isOnline: onlineIds.has(member.userId),
      isTalking: member.userId === speakerId,
    }))
    .sort((first, second) => second.isOnline - first.isOnline);

  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={({ member }) => member.userId}
      renderItem={({ item }) => <ChannelMemberRow {...item} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
