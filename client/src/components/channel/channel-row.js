import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordLastSpeaker } from '~/api/channels';
import { useMember } from '~/api/members';
import { Badge } from '~/components/badge';
import { Icon } from '~/components/icon';
import { ListRow } from '~/components/list-row';
import { MissedSpeechButton } from '~/components/scan/missed-speech-button';
import { LevelBars } from '~/components/talk/level-bars';
import { Text } from '~/components/text';
import { useChannelActivity } from '~/hooks/use-channel-activity';
import { useSession } from '~/hooks/use-session';
import { formatRelativeTime } from '~/utils/format-time';

/** A channel with its live speaker, or else its last one, and its online count. */
export function ChannelRow({ channel, isSelected, isScanned, nowMs, onPress }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { speakerId, onlineCount = channel.onlineCount, missedCount } = useChannelActivity(channel.id);
  const { lastTransmission } = channel;
  const speaker = useMember(channel.orgId, speakerId ?? lastTransmission?.speakerId);
  useRecordLastSpeaker(channel, speakerId);

  function getActivityText() {
    const name = speaker?.displayName ?? t('channels.unknownSpeaker');
    if (speakerId === userId) return t('channels.youAreTalking');
    if (speakerId) return t('channels.talking', { name });
    if (!lastTransmission) return t('channels.quiet');
    return t('channels.lastTalk', { name, time: formatRelativeTime(lastTransmission.startedAt, nowMs, t) });
  }

  const activityText = getActivityText();
  const labelParts = [
    channel.name,
    channel.isPrivate && t('channels.private'),
    t('channels.online', { count: onlineCount }),
    activityText,
    isScanned && t('channels.scan'),
    missedCount > 0 && t('scan.missed', { count: missedCount }),
    isSelected && t('channels.selected'),
  ];
  const speakingIndicator = (
    <View className="flex-row items-center gap-2">
      <LevelBars size="small" />
      <Text variant="caption" tone="receiving" numberOfLines={2} className="shrink">
        {activityText}
      </Text>
    </View>
  );
  const missedIndicator =
    missedCount > 0 ? (
      <Text variant="caption" tone="warning" numberOfLines={2}>
        {t('scan.missedActivity', { count: missedCount, activity: activityText })}
      </Text>
    ) : null;

  return (
    <ListRow
      icon={channel.isPrivate ? 'lock' : 'radio'}
      title={channel.name}
      subtitle={speakerId ? speakingIndicator : (missedIndicator ?? activityText)}
      badge={isScanned ? <Badge label={t('channels.scan')} /> : null}
      trailing={
        missedCount > 0 ? null : (
          <View className="flex-row items-center gap-1">
            <Icon name="users" size={14} tone="muted" />
            <Text variant="caption" tone="muted">
              {onlineCount}
            </Text>
          </View>
        )
      }
      actions={missedCount > 0 ? <MissedSpeechButton channel={channel} /> : null}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
