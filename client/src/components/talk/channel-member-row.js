import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { DirectTalkIconButton } from '~/components/direct/direct-talk-icon-button';
import { Text } from '~/components/text';
import { useSession } from '~/hooks/use-session';

/** One member of a channel, with their presence in it. */
export function ChannelMemberRow({ member, isOnline, isTalking }) {
  const { t } = useTranslation();
  const isSelf = useSession().userId === member.userId;
  const presence = isOnline ? t('talk.members.online') : t('talk.members.away');

  return (
    <View className="flex-row items-center pe-1">
      <View accessible className="min-h-[44px] flex-1 flex-row items-center gap-3 pe-1 ps-3">
        <Avatar
          userId={member.userId}
          name={member.displayName}
          photoUrl={member.photoUrl}
          size={32}
          isOnline={isOnline}
        />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {member.displayName}
          {member.callsign ? (
            <Text variant="caption" tone="muted" className="font-normal">{` · ${member.callsign}`}</Text>
          ) : null}
        </Text>
        <Text variant="caption" tone={isTalking ? 'receiving' : 'muted'}>
          {isTalking ? t('talk.members.talking') : presence}
        </Text>
      </View>
      <View className="w-11">{isSelf ? null : <DirectTalkIconButton member={member} />}</View>
    </View>
  );
}
