import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { MemberRow } from '~/components/admin/member-row';
import { Button } from '~/components/button';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { Icon } from '~/components/icon';
import { QueryState } from '~/components/query-state';
import { RowList } from '~/components/row-list';
import { Screen } from '~/components/screen';
import { SearchField } from '~/components/search-field';
import { useOnlineUserIds } from '~/hooks/use-online-user-ids';
import { filterMembers } from '~/utils/filter-members';

export default function MembersScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const membersQuery = useMembers(organisation.id);
  const onlineUserIds = useOnlineUserIds();
  const [searchText, setSearchText] = useState('');
  const matches = filterMembers(membersQuery.data ?? [], searchText);

  const header = (
    <Header
      title={t('admin.members.title')}
      subtitle={membersQuery.data && t('admin.members.count', { count: membersQuery.data.length })}
      backHref="/admin"
    >
      <Button
        size="compact"
        icon="user-plus"
        label={t('admin.members.invite')}
        onPress={() => router.push('/invites/new')}
      />
    </Header>
  );

  return (
    <Screen scroll={false} header={header}>
      <SearchField placeholder={t('admin.members.search')} value={searchText} onChangeText={setSearchText} />
      <QueryState
        query={membersQuery}
        isEmpty={() => matches.length === 0}
        empty={
          <EmptyState
            icon="search"
            title={t('admin.members.noMatch')}
            hint={t('admin.members.noMatchHint')}
          />
        }
      >
        {() => (
          <RowList
            data={matches}
            keyExtractor={({ userId }) => userId}
            renderRow={(member) => (
              <MemberRow
                member={member}
                isOnline={onlineUserIds?.has(member.userId)}
                trailing={<Icon name="chevron-right" size={18} tone="muted" />}
                onPress={() => router.push(`/members/${member.userId}`)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
