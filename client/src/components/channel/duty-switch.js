import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useSetting } from '~/hooks/use-setting';

/** The user's own switch for listening and sharing. */
export function DutySwitch() {
  const { t } = useTranslation();
  const [onDuty, setOnDuty] = useSetting('onDuty');
  const tone = onDuty ? 'accent' : 'warning';
  return (
    <Touchable
      role="switch"
      aria-label={t('channels.onDuty')}
      aria-checked={onDuty}
      onPress={() => setOnDuty(!onDuty)}
      className="min-h-[44px] justify-center rounded-full"
    >
      <View className="overflow-hidden rounded-full bg-card">
        <View
          className={`min-h-[32px] flex-row items-center gap-1.5 px-3 ${onDuty ? 'bg-tint' : 'bg-warning-tint'}`}
        >
          <Icon name={onDuty ? 'check-circle' : 'moon'} size={14} tone={tone} />
          <Text variant="small" tone={tone} maxFontSizeMultiplier={1.4} className="font-bold">
            {onDuty ? t('channels.onDuty') : t('channels.offDuty')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
