import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLocationRow } from '~/components/map/member-location-row';
import { Text } from '~/components/text';

/** The map as a list, for screen readers and for when there are no tiles. Rows keep their order by name. */
export function MemberLocationList({ entries, origin, bottomInset, header, onSelect }) {
  const { t } = useTranslation();
  const items = useMemo(() => {
    const located = entries.filter(({ fix }) => fix);
    const unlocated = entries.filter(({ fix }) => !fix);
    const createSection = (key, title, rows) => (rows.length > 0 ? [{ key, title }, ...rows] : []);
    return [
      ...createSection('sharing', t('map.list.sharing', { value: located.length }), located),
      ...createSection('notSharing', t('map.list.notSharing', { value: unlocated.length }), unlocated),
    ];
  }, [entries, t]);

  return (
    <FlashList
      data={items}
      extraData={origin}
      keyExtractor={(item) => item.key ?? item.userId}
      getItemType={(item) => (item.title ? 'title' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      renderItem={({ item }) =>
        item.title ? (
          <Text variant="overline" tone="muted" role="heading" aria-level={2} className="px-1 pb-2 pt-3">
            {item.title}
          </Text>
        ) : (
          <View className="pb-1.5">
            <MemberLocationRow entry={item} origin={origin} onSelect={onSelect} />
          </View>
        )
      }
    />
  );
}
