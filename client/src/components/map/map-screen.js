import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOrganisation } from '~/api/organisations';
import { DirectTalkButton } from '~/components/direct/direct-talk-button';
import { IconButton } from '~/components/icon-button';
import { MapCanvas } from '~/components/map/map-canvas';
import { MapListView } from '~/components/map/map-list-view';
import { MemberSheet } from '~/components/map/member-sheet';
import { SharingBanner } from '~/components/map/sharing-banner';
import { SharingConsentSheet } from '~/components/map/sharing-consent-sheet';
import { SharingToggle } from '~/components/map/sharing-toggle';
import { TeamStatusBanner } from '~/components/map/team-status-banner';
import { PAGE_PADDING } from '~/constants/theme';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useIsScreenReaderOn } from '~/hooks/use-is-screen-reader-on';
import { useIsWide } from '~/hooks/use-is-wide';
import { useMapTiles } from '~/hooks/use-map-tiles';
import { useMemberLocations } from '~/hooks/use-member-locations';
import { useOwnPosition } from '~/hooks/use-own-position';
import { useSession } from '~/hooks/use-session';
import { useTrail } from '~/hooks/use-trail';

const TOOLBAR_HEIGHT = 60;

/** The selection is a route parameter, so that other screens can link to a member. */
const setSelectedUserId = (userId) => router.setParams({ userId: userId ?? undefined });

/** The Map tab: the organisation's members on a map or as a list, and the user's own sharing. */
export function MapScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const ownUserId = useSession().userId;
  const selectedUserId = useLocalSearchParams().userId;
  const isWide = useIsWide();
  const isScreenReaderOn = useIsScreenReaderOn();
  const topInset = useSafeAreaInsets().top + PAGE_PADDING;
  const bottomInset = useBottomInset();
  const mapRef = useRef(null);
  const [toolbarHeight, setToolbarHeight] = useState(TOOLBAR_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isListChosen, setIsListChosen] = useState(null);
  const [isConsentOpen, setIsConsentOpen] = useState(false);

  const tiles = useMapTiles();
  const { query, entries } = useMemberLocations(organisation.id);
  const origin = useOwnPosition(entries);
  const fixes = entries.map(({ fix }) => fix).filter(Boolean);
  const selectedEntry = entries.find(({ userId, fix }) => fix && userId === selectedUserId);
  const trail = useTrail(selectedEntry);

  const isListShown = !tiles.isAvailable || (isListChosen ?? isScreenReaderOn);
  const insets = {
    top: topInset + toolbarHeight,
    bottom: bottomInset + (selectedEntry && (isListShown || !isWide) ? sheetHeight : 0),
  };
  const requestConsent = () => setIsConsentOpen(true);

  function centerSelection() {
    setIsListChosen(false);
    mapRef.current.centerPosition(selectedEntry.fix);
  }

  function showTrail() {
    setIsListChosen(false);
    mapRef.current.fitPositions(trail.positions);
  }

  return (
    <View className={`flex-1 bg-page ${isWide ? 'm-3 overflow-hidden rounded-[20px]' : ''}`}>
      <MapCanvas
        ref={mapRef}
        entries={entries}
        selectedUserId={selectedUserId}
        trail={trail.positions}
        insets={insets}
        tiles={tiles}
        attributionInset={bottomInset - PAGE_PADDING}
        isCovered={isListShown}
        onSelect={setSelectedUserId}
      />
      {isListShown ? (
        <MapListView
          query={query}
          entries={entries}
          origin={origin}
          tiles={tiles}
          insets={insets}
          onSelect={setSelectedUserId}
          onRequestConsent={requestConsent}
        />
      ) : null}
      <View
        pointerEvents="box-none"
        className={`w-full flex-1 justify-between px-3 ${isListShown ? 'max-w-[640px] self-center' : 'max-w-[460px]'}`}
        style={{ paddingTop: topInset, paddingBottom: bottomInset }}
      >
        <View
          pointerEvents="box-none"
          className="gap-2 pb-3"
          onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
        >
          <View pointerEvents="box-none" className="flex-row items-center gap-2">
            <SharingToggle onRequestConsent={requestConsent} />
            {tiles.isAvailable ? (
              <IconButton
                variant="floating"
                icon={isListShown ? 'map' : 'list'}
                label={isListShown ? t('map.showMap') : t('map.showList')}
                onPress={() => setIsListChosen(!isListShown)}
              />
            ) : null}
            {!isListShown && fixes.length > 0 ? (
              <IconButton
                variant="floating"
                icon="maximize"
                label={t('map.fitGroup')}
                onPress={() => mapRef.current.fitPositions(fixes)}
              />
            ) : null}
          </View>
          <SharingBanner />
          {isListShown ? null : <TeamStatusBanner query={query} isEmpty={fixes.length === 0} />}
        </View>
        {selectedEntry ? (
          <View className="shrink" onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}>
            <MemberSheet
              entry={selectedEntry}
              origin={selectedUserId === ownUserId ? null : origin}
              trail={trail}
              onCenter={tiles.isAvailable ? centerSelection : undefined}
              onShowTrail={tiles.isAvailable ? showTrail : undefined}
              onClose={() => setSelectedUserId(null)}
            >
              {selectedUserId === ownUserId ? null : (
                <DirectTalkButton userId={selectedUserId} className="min-w-[148px] flex-1" />
              )}
            </MemberSheet>
          </View>
        ) : null}
      </View>
      <SharingConsentSheet isOpen={isConsentOpen} onClose={() => setIsConsentOpen(false)} />
    </View>
  );
}
