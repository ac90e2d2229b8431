import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Text } from '~/components/text';

/** One member of a channel, with their presence in it. */
export function ChannelMemberRow({ member, isOnline, isTalking }) {
  const { t } = useTranslation();
  const presence = isOnline ? t('talk.members.online') : t('talk.members.away');

  return (
    <View accessible className="min-h-[44px] flex-row items-center gap-3 pe-4 ps-3">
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
  );
}
