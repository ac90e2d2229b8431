import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/banner';
import { EmptyState } from '~/components/empty-state';
import { MemberLocationList } from '~/components/map/member-location-list';
import { BarScrim } from '~/components/navigation/bar-scrim';
import { QueryState } from '~/components/query-state';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useSettings } from '~/hooks/use-settings';

/** Covers the map with the member list, and says why when the map has no tiles. */
export function MapListView({ query, entries, origin, tiles, insets, onSelect, onRequestConsent }) {
  const { t } = useTranslation();
  const { sharingOn } = useSettings();
  const barInset = useBottomInset();
  const notices = {
    unconfigured: <Banner tone="accent" icon="map" message={t('map.noTiles.unconfigured')} />,
    failed: <Banner tone="accent" icon="map" message={t('map.noTiles.failed')} />,
  };

  return (
    <View className="absolute inset-0 bg-page" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-[640px] flex-1 self-center px-3">
        <QueryState
          query={query}
          isEmpty={() => !entries.some(({ fix }) => fix)}
          empty={
            <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
              <EmptyState
                icon="map-pin"
                title={t('map.empty.title')}
                hint={t('map.empty.hint')}
                actionLabel={t('map.empty.action')}
                onAction={sharingOn ? undefined : onRequestConsent}
              />
            </View>
          }
        >
          {() => (
            <MemberLocationList
              entries={entries}
              origin={origin}
              bottomInset={insets.bottom}
              header={notices[tiles.status]}
              onSelect={onSelect}
            />
          )}
        </QueryState>
      </View>
      <BarScrim height={barInset} />
    </View>
  );
}
