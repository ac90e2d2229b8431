import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { HaloFrame } from '~/components/halo-frame';
import { Logo } from '~/components/logo';
import { Text } from '~/components/text';

import { FeatureCards } from './feature-cards';

const LOGO_HEIGHT_RATIO = 0.095;
const MAX_LOGO_SIZE = 96;
const FEATURES_MIN_WINDOW_HEIGHT = 640;

/** The logo, name, tagline and features. A short window gets less of them, so that the form stays in view. */
export function ProductIntro() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const logoSize = Math.round(Math.min(MAX_LOGO_SIZE, height * LOGO_HEIGHT_RATIO));

  return (
    <View className="gap-4">
      <View className="items-center gap-1">
        <HaloFrame size={logoSize * 2} ringWidth={Math.round(logoSize * 0.22)}>
          <Logo size={logoSize} />
        </HaloFrame>
        <Text variant="display" role="heading" aria-level={1} className="pt-2 text-center">
          {t('signIn.productName')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('signIn.tagline')}
        </Text>
      </View>
      {height >= FEATURES_MIN_WINDOW_HEIGHT ? <FeatureCards /> : null}
    </View>
  );
}
