import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/card';
import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';

/** What the product does, in three cards. */
export function FeatureCards() {
  const { t } = useTranslation();
  const features = [
    { icon: 'mic', label: t('signIn.features.talk') },
    { icon: 'map-pin', label: t('signIn.features.map') },
    { icon: 'headphones', label: t('signIn.features.headset') },
  ];
  return (
    <View className="flex-row gap-2">
      {features.map(({ icon, label }) => (
        <Card key={icon} className="flex-1 items-center gap-2 px-2 py-3">
          <IconTile icon={icon} size={40} />
          <Text maxFontSizeMultiplier={1.3} variant="caption" className="text-center font-semibold">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
