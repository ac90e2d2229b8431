import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';

/** The face of an SOS button. The large one is filled, because ride mode's background changes colour. */
export function SosPill({ isLarge, isHeld = false, isLocked = false }) {
  const { t } = useTranslation();
  const isFilled = isLarge || isHeld;
  const tone = isFilled ? 'onFill' : 'danger';
  const sizeClasses = isLarge ? 'h-16 min-w-[96px] border-on-fill px-5' : 'h-11 border-danger px-3.5';

  return (
    <View
      className={`flex-row items-center justify-center gap-1 rounded-full border-2 ${sizeClasses} ${isFilled ? 'bg-danger-fill' : 'bg-card'}`}
    >
      {isLocked ? <Icon name="lock" size={isLarge ? 18 : 13} tone={tone} /> : null}
      <Text
        variant={isLarge ? 'title' : 'label'}
        tone={tone}
        maxFontSizeMultiplier={1.3}
        className="tracking-[0.5px]"
      >
        {t('sos.button.text')}
      </Text>
    </View>
  );
}
