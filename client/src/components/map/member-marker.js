import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberCapsule } from '~/components/map/member-capsule';
import { useRuntime } from '~/contexts/runtime-context';
import { useTheme } from '~/contexts/theme-context';
import { useLocationFormat } from '~/hooks/use-location-format';
import { areEntryPropsEqual } from '~/location/member-status';

function getZIndex({ isSos, isSpeaking, isStale }, isSelected) {
  if (isSos) return 6;
  if (isSelected) return 5;
  if (isSpeaking) return 4;
  return isStale ? 1 : 2;
}

/** One member on the map. It renders only when its own entry changes. */
export const MemberMarker = memo(function MemberMarker({ entry, isOwn, isSelected, isAnimated, onSelect }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { Marker, Circle } = useRuntime().adapters.map;
  const { userId, member, fix, isSos, isSpeaking, isStale } = entry;
  const name = isOwn ? t('map.you') : member.displayName.split(' ')[0];
  const status = useLocationFormat().formatMarkerStatus(entry);

  return (
    <>
      {entry.isLowAccuracy ? (
        <Circle lat={fix.lat} lng={fix.lng} radiusM={fix.accuracyM} color={colors.accent} />
      ) : null}
      <Marker
        lat={fix.lat}
        lng={fix.lng}
        zIndex={getZIndex(entry, isSelected)}
        label={t('map.markerLabel', { name: member.displayName, status })}
        appearanceKey={[name, status, member.photoUrl, isSelected, isSos, isSpeaking, isStale, scheme].join()}
        isAnimated={isAnimated}
        onPress={() => onSelect(userId)}
      >
        <MemberCapsule entry={entry} name={name} status={status} isSelected={isSelected} />
      </Marker>
    </>
  );
}, areEntryPropsEqual);
