import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Badge } from '~/components/badge';
import { IconButton } from '~/components/icon-button';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { MemberActionsContext } from '~/contexts/member-actions-context';
import { useChannelName } from '~/hooks/use-channel-name';
import { useLocationFormat } from '~/hooks/use-location-format';
import { useSession } from '~/hooks/use-session';
import { areEntryPropsEqual } from '~/location/member-status';
import { BROADCAST_KEY } from '~/realtime/radio-state';

function getStatus(entry, { t, format, speakingChannel }) {
  // The row shows a low battery as its level.
  const text = format.formatRowStatus(entry.isLowBattery ? { ...entry, staleReason: null } : entry);
  if (entry.isSos)
    return { tone: 'danger', text: entry.fix ? text : t('dispatch.members.sosWithoutPosition') };
  if (entry.speakingKey === BROADCAST_KEY)
    return { tone: 'receiving', text: t('dispatch.members.broadcasting') };
  if (speakingChannel)
    return { tone: 'receiving', text: t('dispatch.members.talkingOn', { channel: speakingChannel }) };
  if (entry.isSharingOff) return { tone: 'muted', text };
  return { tone: entry.isStale ? 'warning' : 'default', text };
}

function getBackground({ isSpeaking }, isSelected) {
  if (isSpeaking) return 'bg-receiving-tint';
  return isSelected ? 'bg-tint' : 'bg-card';
}

/** One member with their last fix, battery and actions. A press shows them on the map, if they are on it. */
export const RosterRow = memo(function RosterRow({ entry, isSelected, onSelect }) {
  const { t } = useTranslation();
  const format = useLocationFormat();
  const { startAdminCall, openMenu } = use(MemberActionsContext);
  const { userId, member, fix } = entry;
  const name = member.displayName;
  const isOwn = useSession().userId === userId;
  const status = getStatus(entry, { t, format, speakingChannel: useChannelName(entry.speakingKey) });
  const battery = typeof fix?.batteryLevel === 'number' ? format.formatBattery(fix.batteryLevel) : null;
  const label = [name, status.text, battery && t('dispatch.members.battery', { level: battery })];
  const canPress = Boolean(fix) || !isOwn;
  const Container = canPress ? Touchable : View;

  function handlePress() {
    Keyboard.dismiss();
    if (fix) onSelect(userId);
    else openMenu(userId);
  }

  return (
    <View
      testID="roster-row"
      className={`mx-1 flex-row items-center rounded-xl ${getBackground(entry, isSelected)}`}
    >
      <Container
        aria-label={canPress ? label.filter(Boolean).join(', ') : undefined}
        onPress={canPress ? handlePress : undefined}
        className="min-h-[56px] flex-1 flex-row items-center gap-2.5 rounded-xl py-1 ps-2"
      >
        <Avatar userId={userId} name={name} photoUrl={member.photoUrl} size={38} isOnline={entry.isOnline} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" tone={status.tone} numberOfLines={2}>
            {status.text}
          </Text>
        </View>
        {battery ? (
          <Text variant="small" tone={entry.isLowBattery ? 'warning' : 'muted'}>
            {battery}
          </Text>
        ) : null}
      </Container>
      {isOwn ? (
        <View className="w-[88px] items-center">
          <Badge label={t('map.you')} />
        </View>
      ) : (
        <>
          <IconButton
            variant="plain"
            tone="accent"
            icon="mic"
            iconSize={18}
            label={t('direct.start.adminCall', { name })}
            onPress={() => startAdminCall(userId)}
          />
          <IconButton
            variant="plain"
            tone="muted"
            icon="more-vertical"
            iconSize={18}
            label={t('dispatch.members.actions', { name })}
            onPress={() => openMenu(userId)}
          />
        </>
      )}
    </View>
  );
}, areEntryPropsEqual);
