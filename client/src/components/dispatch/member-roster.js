import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { RosterRow } from '~/components/dispatch/roster-row';
import { EmptyState } from '~/components/empty-state';
import { QueryState } from '~/components/query-state';
import { SearchField } from '~/components/search-field';
import { filterMembers } from '~/utils/filter-members';

/** The searchable list of the members in `dashboard`. It fills its parent, which is a card. */
export function MemberRoster({ dashboard, listHeader, renderScrollComponent, onSearchFocus }) {
  const { t } = useTranslation();
  const { entries, selectedEntry, selectMember } = dashboard;
  const membersQuery = useMembers(useOrganisation().id);
  const members = membersQuery.data;
  const [searchText, setSearchText] = useState('');
  // Folding 500 names is too slow to repeat for each location fix.
  const matchingIds = useMemo(
    () => searchText && new Set(filterMembers(members ?? [], searchText).map(({ userId }) => userId)),
    [members, searchText],
  );
  const rows = matchingIds ? entries.filter(({ userId }) => matchingIds.has(userId)) : entries;
  const emptyState =
    entries.length > 0 ? (
      <EmptyState icon="search" title={t('admin.members.noMatch')} hint={t('admin.members.noMatchHint')} />
    ) : (
      <EmptyState
        icon="users"
        title={t('dispatch.members.emptyChannel')}
        hint={t('dispatch.members.emptyChannelHint')}
      />
    );

  return (
    <View className="flex-1">
      <View className="px-3 pb-1.5">
        <SearchField
          surface="page"
          placeholder={t('dispatch.members.search')}
          value={searchText}
          onChangeText={setSearchText}
          onFocus={onSearchFocus}
        />
      </View>
      <QueryState query={membersQuery}>
        {() => (
          <FlashList
            data={rows}
            keyExtractor={({ userId }) => userId}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderScrollComponent={renderScrollComponent}
            ListHeaderComponent={searchText ? null : listHeader}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
              <RosterRow
                entry={item}
                isSelected={item.userId === selectedEntry?.userId}
                onSelect={selectMember}
              />
            )}
          />
        )}
      </QueryState>
    </View>
  );
}
