import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '~/components/search-field';
import { Text } from '~/components/text';
import { filterMembers } from '~/utils/filter-members';

const MIN_SEARCHABLE_COUNT = 7;
const MAX_ROW_COUNT = 50;

/** A list of `members` inside a page or dialog that scrolls by itself. A long list gets a search field. */
export function MemberSearchList({ members, renderMember, surface }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = filterMembers(members, searchText);
  return (
    <View className="gap-1.5">
      {members.length >= MIN_SEARCHABLE_COUNT || searchText ? (
        <SearchField
          surface={surface}
          placeholder={t('admin.members.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : null}
      {matches.slice(0, MAX_ROW_COUNT).map(renderMember)}
      {searchText && matches.length === 0 ? (
        <Text variant="callout" tone="muted" className="p-3 text-center">
          {t('admin.members.noMatch')}
        </Text>
      ) : null}
      {matches.length > MAX_ROW_COUNT ? (
        <Text variant="callout" tone="muted" className="p-3 text-center">
          {t('admin.members.more', { count: matches.length - MAX_ROW_COUNT })}
        </Text>
      ) : null}
    </View>
  );
}
