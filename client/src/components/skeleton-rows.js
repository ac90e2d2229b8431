import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from '~/components/pulse';

const TITLE_WIDTH_CLASSES = ['w-2/5', 'w-3/5', 'w-1/2'];

/** Placeholders in the shape of `count` list rows. */
export function SkeletonRows({ count = 4 }) {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')}>
      <Pulse style={{ gap: 6 }}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="h-[68px] flex-row items-center gap-3 rounded-2xl bg-card px-3">
            <View className="h-12 w-12 rounded-[14px] bg-line" />
            <View className="flex-1 gap-2">
              <View
                className={`h-3.5 rounded-full bg-line ${TITLE_WIDTH_CLASSES[index % TITLE_WIDTH_CLASSES.length]}`}
              />
              <View className="h-2.5 w-1/3 rounded-full bg-line" />
            </View>
          </View>
        ))}
      </Pulse>
    </View>
  );
}
