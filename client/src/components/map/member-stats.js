import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/text';
import { useLocationFormat } from '~/hooks/use-location-format';
import { getDistanceM } from '~/utils/geo';

/** Tiles for whichever of distance from `origin`, speed, accuracy and battery are known. */
export function MemberStats({ entry, origin }) {
  const { t } = useTranslation();
  const format = useLocationFormat();
  const { fix, isStale, isSharingOff, isStopped, isLowAccuracy, isLowBattery } = entry;
  const hasHeading = !isStopped && fix.headingDeg !== null;
  const stats = [
    {
      key: 'distance',
      value: origin && format.formatDistance(getDistanceM(origin, fix)),
      label: t('map.sheet.away'),
    },
    {
      key: 'speed',
      value: !isStale && !isSharingOff && format.formatMotion(entry),
      label: hasHeading ? format.formatDirection(fix.headingDeg) : t('map.sheet.speed'),
    },
    {
      key: 'accuracy',
      value: format.formatAccuracy(fix.accuracyM) ?? t('map.sheet.updated'),
      label: format.formatAge(entry.ageMs),
      isWarning: isLowAccuracy,
    },
    {
      key: 'battery',
      value: fix.batteryLevel !== null && format.formatBattery(fix.batteryLevel),
      label: t('map.sheet.battery'),
      isWarning: isLowBattery,
    },
  ].filter(({ value }) => value);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {stats.map(({ key, value, label, isWarning }) => (
        <View key={key} accessible className="min-w-[52px] grow items-center rounded-xl bg-page px-1 py-2">
          <Text variant="label" tone={isWarning ? 'warning' : 'default'}>
            {value}
          </Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
