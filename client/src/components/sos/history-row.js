import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { Badge } from '~/components/badge';
import { Card } from '~/components/card';
import { formatAcknowledgement, getAvatarProps, getSenderName } from '~/components/sos/alert-text';
import { Text } from '~/components/text';
import { useDateLocale } from '~/hooks/use-date-locale';
import { formatClockTime, formatDate } from '~/utils/format-time';
import { joinDetails } from '~/utils/join-details';

/** A closed alert, with who did what and when. */
export function HistoryRow({ alert }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const isResolved = alert.state === 'resolved';
  const time = formatClockTime(alert.closedAt, dateLocale);
  const events = [
    formatAcknowledgement(alert, t, dateLocale),
    isResolved
      ? t('sos.history.resolvedBy', { name: alert.resolvedByName ?? t('sos.unknownSupervisor'), time })
      : t('sos.history.cancelledAt', { time }),
  ];

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <Avatar {...getAvatarProps(alert)} size={40} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {getSenderName(alert, t)}
          </Text>
          <Text variant="caption" tone="muted">
            {joinDetails(
              formatDate(alert.createdAt, dateLocale),
              formatClockTime(alert.createdAt, dateLocale),
              alert.channelName,
            )}
          </Text>
        </View>
        <Badge
          label={isResolved ? t('sos.state.resolved') : t('sos.state.cancelled')}
          tone={isResolved ? 'receiving' : 'warning'}
        />
      </View>
      {alert.note ? <Text variant="callout">{t('sos.alert.note', { note: alert.note })}</Text> : null}
      <Text variant="caption" tone="muted">
        {events.filter(Boolean).join('\n')}
      </Text>
    </Card>
  );
}
