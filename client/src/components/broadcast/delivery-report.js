import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { Avatar } from '~/components/avatar';
import { IconTile } from '~/components/icon-tile';
import { StatusLine } from '~/components/talk/status-line';
import { Text } from '~/components/text';
import { formatDuration } from '~/utils/format-time';

/** A `broadcast.report` event: how many heard the broadcast, and the names of those who did not. */
export function DeliveryReport({ report }) {
  const { t } = useTranslation();
  const { recipientCount, deliveredCount, missedUserIds } = report;
  const { data: members = [] } = useMembers(useOrganisation().id);
  const missedMembers = members.filter(({ userId }) => missedUserIds.includes(userId));
  const isComplete = missedUserIds.length === 0;
  const duration = formatDuration(report.durationMs);

  function getDetail() {
    if (recipientCount === 0) return t('broadcast.report.nobodyElse');
    if (isComplete) return t('broadcast.report.everyone', { duration });
    return t('broadcast.report.missed', { count: missedUserIds.length, duration });
  }

  return (
    <View className="gap-2 rounded-2xl bg-page p-3">
      <View accessible role="alert">
        <StatusLine
          leading={
            <IconTile
              isRound
              size={52}
              icon={isComplete ? 'check' : 'user-x'}
              tone={isComplete ? 'receiving' : 'warning'}
            />
          }
          title={t('broadcast.report.title', { delivered: deliveredCount, total: recipientCount })}
          detail={getDetail()}
        />
      </View>
      {isComplete ? null : (
        <>
          <Text variant="overline" tone="muted">
            {t('broadcast.report.missedTitle')}
          </Text>
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            className="max-h-[124px]"
            contentContainerClassName="flex-row flex-wrap gap-1.5"
          >
            {missedMembers.map(({ userId, displayName, photoUrl }) => (
              <View
                key={userId}
                className="max-w-full flex-row items-center gap-1.5 rounded-full bg-card p-1 pe-3"
              >
                <Avatar userId={userId} name={displayName} photoUrl={photoUrl} size={28} />
                <Text variant="label" numberOfLines={1} className="shrink">
                  {displayName}
                </Text>
              </View>
            ))}
          </ScrollView>
        </>
      )}
    </View>
  );
}
