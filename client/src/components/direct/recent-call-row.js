import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { CallIcon } from '~/components/direct/call-icon';
import { Icon } from '~/components/icon';
import { ListRow } from '~/components/list-row';
import { Text } from '~/components/text';
import { getPeerId } from '~/direct/calls';
import { useCallPeer } from '~/hooks/use-call-peer';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useSession } from '~/hooks/use-session';
import { useStartDirectTalk } from '~/hooks/use-start-direct-talk';
import { formatDuration, formatTimeOrDate } from '~/utils/format-time';
import { joinDetails } from '~/utils/join-details';

function getOutcome({ state, acceptedAt, endedAt }, { isIncoming, t }) {
  const icon = isIncoming ? 'arrow-down-left' : 'arrow-up-right';
  if (state === 'ringing') return { icon, tone: 'accent', text: t('direct.ringing') };
  if (state === 'active') return { icon, tone: 'receiving', text: t('direct.outcome.active') };
  if (state === 'missed' && isIncoming) return { icon, tone: 'warning', text: t('direct.outcome.missed') };
  if (state === 'missed') return { icon, tone: 'muted', text: t('direct.outcome.missedByPeer') };
  if (state === 'declined') {
    const text = isIncoming ? t('direct.outcome.declined') : t('direct.outcome.declinedByPeer');
    return { icon, tone: 'muted', text };
  }
  const duration = formatDuration(Date.parse(endedAt) - Date.parse(acceptedAt));
  const text = isIncoming
    ? t('direct.outcome.incoming', { duration })
    : t('direct.outcome.outgoing', { duration });
  return { icon, tone: 'muted', text };
}

/** One entry of the recent list. A press rings the other party, or returns to the open call with them. */
export function RecentCallRow({ directSession, onlineUserIds, nowMs }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { userId } = useSession();
  const { startDirectTalk, pendingUserId } = useStartDirectTalk();
  const peerId = getPeerId(directSession, userId);
  const peer = useCallPeer({ orgId: directSession.orgId, peerId });
  const outcome = getOutcome(directSession, { isIncoming: directSession.userB === userId, t });
  const time = formatTimeOrDate(directSession.createdAt, nowMs, dateLocale);
  const adminLabel = directSession.kind === 'adminCall' ? t('direct.kind.adminCall') : null;

  return (
    <ListRow
      leading={<Avatar {...peer.avatarProps} isOnline={onlineUserIds?.has(peerId)} />}
      title={peer.name}
      badge={adminLabel ? <Icon name="shield" size={16} tone="warning" /> : null}
      subtitle={
        <View className="flex-row items-center gap-1">
          <Icon name={outcome.icon} size={14} tone={outcome.tone} />
          <Text variant="caption" tone={outcome.tone} numberOfLines={1} className="shrink">
            {joinDetails(outcome.text, adminLabel)}
          </Text>
        </View>
      }
      trailing={
        pendingUserId === peerId ? (
          <CallIcon isLoading />
        ) : (
          <Text variant="caption" tone="muted" className="pe-1">
            {time}
          </Text>
        )
      }
      accessibilityLabel={[peer.name, adminLabel, outcome.text, time].filter(Boolean).join(', ')}
      accessibilityHint={t('direct.start.direct', { name: peer.name })}
      onPress={peer.member ? () => startDirectTalk({ userId: peerId }) : undefined}
    />
  );
}
