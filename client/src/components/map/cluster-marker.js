import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';

/** The count of members who are too close together for their own markers. */
export const ClusterMarker = memo(function ClusterMarker({ id, lat, lng, count, onPress }) {
  const { t } = useTranslation();
  const { Marker } = useRuntime().adapters.map;

  return (
    <Marker
      lat={lat}
      lng={lng}
      zIndex={3}
      label={t('map.clusterLabel', { count })}
      appearanceKey={String(count)}
      isAnimated={false}
      onPress={() => onPress(id)}
    >
      <View className="rounded-full bg-tint p-[7px]">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary">
          <Text variant="heading" tone="onFill" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      </View>
    </Marker>
  );
});
