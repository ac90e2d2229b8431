import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/empty-state';
import { RowList } from '~/components/row-list';
import { SearchField } from '~/components/search-field';
import { matchesSearch } from '~/utils/normalise-text';

const SEARCH_MIN_CHANNEL_COUNT = 12;

/** A RowList of `channels`, under a search field once there are more than fit on a screen. */
export function SearchableChannelList({ channels, ...props }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = channels.length >= SEARCH_MIN_CHANNEL_COUNT;
  const matches = isSearchable ? channels.filter(({ name }) => matchesSearch(name, searchText)) : channels;

  return (
    <View className="flex-1 gap-2">
      {isSearchable ? (
        <SearchField
          placeholder={t('channels.search.label')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : null}
      {matches.length > 0 ? (
        <RowList data={matches} keyExtractor={({ id }) => id} {...props} />
      ) : (
        <EmptyState
          icon="search"
          title={t('channels.search.noMatch')}
          hint={t('channels.search.noMatchHint')}
        />
      )}
    </View>
  );
}
