import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectSessions, useMarkDirectSessionsSeen } from '~/api/direct-sessions';
import { useOrganisation } from '~/api/organisations';
import { RecentCallRow } from '~/components/direct/recent-call-row';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { QueryState } from '~/components/query-state';
import { RowList } from '~/components/row-list';
import { Screen } from '~/components/screen';
import { useNow } from '~/hooks/use-now';
import { useOnlineUserIds } from '~/hooks/use-online-user-ids';

const openPicker = () => router.push('/new-direct-talk');

/** The Direct tab: the user's recent calls. Showing it clears the count of missed ones. */
export function DirectScreen() {
  const { t } = useTranslation();
  const { id: orgId } = useOrganisation();
  const query = useDirectSessions(orgId);
  const { mutate: markSeen } = useMarkDirectSessionsSeen(orgId);
  const onlineUserIds = useOnlineUserIds();
  const nowMs = useNow(60_000);
  const unseenCount = query.data?.unseenMissedCount ?? 0;

  useFocusEffect(
    useCallback(() => {
      if (unseenCount > 0) markSeen();
    }, [unseenCount, markSeen]),
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header size="large" title={t('direct.title')} subtitle={t('direct.list.subtitle')}>
          <IconButton icon="plus" label={t('direct.picker.title')} onPress={openPicker} />
        </Header>
      }
    >
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="user"
            title={t('direct.list.emptyTitle')}
            hint={t('direct.list.emptyHint')}
            actionLabel={t('direct.list.emptyAction')}
            onAction={openPicker}
          />
        }
      >
        {({ items }) => (
          <RowList
            data={items}
            keyExtractor={({ id }) => id}
            renderRow={(directSession) => (
              <RecentCallRow directSession={directSession} onlineUserIds={onlineUserIds} nowMs={nowMs} />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
