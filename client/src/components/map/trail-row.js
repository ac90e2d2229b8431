import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { LockedFeature } from '~/components/locked-feature';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useLocationFormat } from '~/hooks/use-location-format';
import { getTrailLengthM } from '~/location/trail';

const ROW_CLASSES = 'min-h-[44px] flex-row items-center gap-2.5 rounded-xl bg-page px-3 py-1';

/** The length of a member's 24 h trail (`trail` from `useTrail`). `onShow` fits the map to it. */
export function TrailRow({ trail, onShow }) {
  const { t } = useTranslation();
  const { formatDistance } = useLocationFormat();
  const { access, positions, isError, refetch } = trail;
  const lengthM = useMemo(() => positions && getTrailLengthM(positions), [positions]);
  if (access === 'denied') return null;

  function describeTrail() {
    if (access === 'locked') return { text: t('map.sheet.trailLocked') };
    if (positions) {
      const text = t('map.sheet.trailSummary', { distance: formatDistance(lengthM) });
      return { text, actionLabel: t('map.sheet.showTrail'), onPress: lengthM > 0 && onShow };
    }
    if (isError) return { text: t('map.sheet.trailFailed'), actionLabel: t('ui.retry'), onPress: refetch };
    return { text: t('map.sheet.trailLoading') };
  }

  const { text, actionLabel, onPress } = describeTrail();
  const Container = onPress ? Touchable : View;

  return (
    <LockedFeature
      isLocked={access === 'locked'}
      title={t('map.sheet.trailLocked')}
      description={t('map.sheet.trailLockedHint')}
    >
      <Container className={ROW_CLASSES} onPress={onPress ? () => onPress() : undefined}>
        <Icon name="activity" size={16} tone="accent" />
        <Text variant="callout" className="flex-1">
          {text}
        </Text>
        {onPress ? (
          <Text variant="label" className="underline">
            {actionLabel}
          </Text>
        ) : null}
      </Container>
    </LockedFeature>
  );
}
