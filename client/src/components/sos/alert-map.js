import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { MapCanvas } from '~/components/map/map-canvas';
import { getSenderName } from '~/components/sos/alert-text';
import { Text } from '~/components/text';
import { LANGUAGES } from '~/constants/languages';
import { useLocationFormat } from '~/hooks/use-location-format';
import { useMapTiles } from '~/hooks/use-map-tiles';
import { createMemberEntry } from '~/location/member-status';
import { isolateValue } from '~/utils/bidi';
import { formatCoordinates } from '~/utils/emergency';
import { formatRelativeTime } from '~/utils/format-time';
import { joinDetails } from '~/utils/join-details';

/** Follows the sender on a small map. The coordinates below it also serve when the map cannot load. */
export function AlertMap({ alert, fix, nowMs }) {
  const { t, i18n } = useTranslation();
  const { formatAccuracy } = useLocationFormat();
  const tiles = useMapTiles();
  const mapRef = useRef(null);
  const member = { ...alert.sender, userId: alert.userId, displayName: getSenderName(alert, t) };
  const { lat, lng } = fix ?? {};
  const isMapShown = Boolean(fix) && tiles.isAvailable;

  useEffect(() => {
    if (lat !== undefined) mapRef.current?.centerPosition({ lat, lng });
  }, [lat, lng]);

  return (
    <View className="grow overflow-hidden rounded-2xl bg-card">
      <View className="min-h-[120px] grow">
        {fix ? (
          <MapCanvas
            ref={mapRef}
            entries={[createMemberEntry(member, fix, nowMs, { isSos: true })]}
            tiles={tiles}
            isInteractive={false}
            isCovered={!isMapShown}
          />
        ) : null}
        {isMapShown ? null : (
          <View className="grow items-center justify-center gap-2 bg-card p-4">
            <Icon name="map-pin" size={32} tone="muted" />
            <Text variant="callout" tone="muted" className="text-center">
              {fix ? t('sos.alert.mapUnavailable') : t('sos.alert.noPosition')}
            </Text>
          </View>
        )}
      </View>
      {fix ? (
        <Text variant="caption" selectable className="px-3 py-2 text-center">
          {joinDetails(
            // In an Arabic line, the latitude and the longitude would otherwise swap.
            isolateValue(formatCoordinates(fix), LANGUAGES[i18n.language].direction),
            formatAccuracy(fix.accuracyM),
            formatRelativeTime(fix.recordedAtMs, nowMs, t),
          )}
        </Text>
      ) : null}
    </View>
  );
}
