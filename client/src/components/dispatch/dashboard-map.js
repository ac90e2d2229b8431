import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/banner';
import { DashboardToolbar } from '~/components/dispatch/dashboard-toolbar';
import { SelectedMemberCard } from '~/components/dispatch/selected-member-card';
import { EmptyState } from '~/components/empty-state';
import { MapCanvas } from '~/components/map/map-canvas';
import { TeamStatusBanner } from '~/components/map/team-status-banner';
import { PAGE_PADDING } from '~/constants/theme';
import { useMapTiles } from '~/hooks/use-map-tiles';
import { useTrail } from '~/hooks/use-trail';

/** The toolbar with the padding above and below it. */
export const TOOLBAR_HEIGHT = 44 + 2 * PAGE_PADDING;

/** The map of `dashboard` with its toolbar and the selected member. The insets are covered by other views. */
export function DashboardMap({ dashboard, hasBackButton, topInset = 0, bottomInset = 0 }) {
  const { t } = useTranslation();
  const { query, entries, filterChannel, selectedEntry, selectMember } = dashboard;
  const mapRef = useRef(null);
  const [cardHeight, setCardHeight] = useState(0);
  const tiles = useMapTiles();
  const trail = useTrail(selectedEntry);
  const fixes = entries.map(({ fix }) => fix).filter(Boolean);
  const canFit = tiles.isAvailable && fixes.length > 0;
  const insets = {
    top: topInset + TOOLBAR_HEIGHT,
    bottom: bottomInset + (selectedEntry ? cardHeight + PAGE_PADDING : 0),
  };

  // The map mounts after its first layout, and then fits its entries by itself.
  const fitEntries = () => canFit && mapRef.current?.fitPositions(fixes);
  const handleFilterChange = useEffectEvent(fitEntries);
  useEffect(() => {
    handleFilterChange();
  }, [filterChannel?.id]);

  function renderStatus() {
    if (!tiles.isAvailable) return null;
    if (query.data && filterChannel && fixes.length === 0)
      return <Banner tone="accent" icon="map-pin" message={t('dispatch.dashboard.nobodyHere')} />;
    return <TeamStatusBanner query={query} isEmpty={fixes.length === 0} />;
  }

  return (
    <View className="flex-1">
      <MapCanvas
        ref={mapRef}
        entries={entries}
        selectedUserId={selectedEntry?.userId}
        trail={trail.positions}
        insets={insets}
        attributionInset={bottomInset}
        tiles={tiles}
        isCovered={!tiles.isAvailable}
        onSelect={selectMember}
      />
      {tiles.isAvailable ? null : (
        <View
          className="absolute inset-0 bg-page"
          style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
        >
          <EmptyState
            icon="map"
            title={t('dispatch.dashboard.noMap')}
            hint={
              tiles.status === 'failed'
                ? t('dispatch.dashboard.noMapFailed')
                : t('dispatch.dashboard.noMapUnconfigured')
            }
          />
        </View>
      )}
      <View
        pointerEvents="box-none"
        className="flex-1 justify-between gap-2 px-3"
        style={{ paddingTop: topInset + PAGE_PADDING, paddingBottom: bottomInset + PAGE_PADDING }}
      >
        <View pointerEvents="box-none" className="gap-3">
          <DashboardToolbar
            dashboard={dashboard}
            hasBackButton={hasBackButton}
            onFit={canFit ? fitEntries : undefined}
          />
          {renderStatus()}
        </View>
        {selectedEntry ? (
          <View
            className="w-full max-w-[420px] shrink"
            onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          >
            <SelectedMemberCard
              entry={selectedEntry}
              trail={trail}
              onShowTrail={tiles.isAvailable ? () => mapRef.current.fitPositions(trail.positions) : undefined}
              onClose={() => selectMember(null)}
            />
          </View>
        ) : null}
      </View>
    </View>
  );
}
