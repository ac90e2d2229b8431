import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { Avatar } from '~/components/avatar';
import { CallIcon } from '~/components/direct/call-icon';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { ListRow } from '~/components/list-row';
import { QueryState } from '~/components/query-state';
import { RowList } from '~/components/row-list';
import { Screen } from '~/components/screen';
import { SearchField } from '~/components/search-field';
import { useOnlineUserIds } from '~/hooks/use-online-user-ids';
import { useSession } from '~/hooks/use-session';
import { useStartDirectTalk } from '~/hooks/use-start-direct-talk';
import { filterMembers } from '~/utils/filter-members';
import { joinDetails } from '~/utils/join-details';
import { navigateBack } from '~/utils/navigate-back';

/** Lists the other members, those who are online first. A press rings one. */
export function MemberPickerScreen() {
  const { t } = useTranslation();
  const ownUserId = useSession().userId;
  const query = useMembers(useOrganisation().id);
  const onlineUserIds = useOnlineUserIds();
  const { startDirectTalk, pendingUserId } = useStartDirectTalk();
  const [searchText, setSearchText] = useState('');
  const others = (query.data ?? []).filter(({ userId }) => userId !== ownUserId);
  const matches = filterMembers(others, searchText)
    .map((member) => ({ ...member, isOnline: onlineUserIds?.has(member.userId) ?? member.isOnline }))
    .sort((first, second) => second.isOnline - first.isOnline);

  async function ringMember(userId) {
    if (await startDirectTalk({ userId })) navigateBack('/direct');
  }

  function renderMember({ userId, displayName, callsign, photoUrl, isOnline }) {
    const name = displayName ?? t('admin.members.unnamed');
    const presence = isOnline ? t('direct.picker.online') : t('direct.picker.offline');
    return (
      <ListRow
        leading={<Avatar userId={userId} name={displayName} photoUrl={photoUrl} isOnline={isOnline} />}
        title={name}
        subtitle={joinDetails(callsign, presence)}
        trailing={<CallIcon isLoading={pendingUserId === userId} />}
        accessibilityLabel={[t('direct.start.direct', { name }), presence].join(', ')}
        onPress={() => ringMember(userId)}
      />
    );
  }

  const emptyState =
    others.length === 0 ? (
      <EmptyState icon="users" title={t('direct.picker.emptyTitle')} hint={t('direct.picker.emptyHint')} />
    ) : (
      <EmptyState icon="search" title={t('admin.members.noMatch')} hint={t('admin.members.noMatchHint')} />
    );

  return (
    <Screen scroll={false} header={<Header title={t('direct.picker.title')} backHref="/direct" />}>
      {others.length > 0 ? (
        <SearchField
          placeholder={t('admin.members.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : null}
      <QueryState query={query} isEmpty={() => matches.length === 0} empty={emptyState}>
        {() => <RowList data={matches} keyExtractor={({ userId }) => userId} renderRow={renderMember} />}
      </QueryState>
    </Screen>
  );
}
