import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { TINT_CLASSES } from '~/constants/tint-classes';

/** A short status label on a tinted capsule. */
export function Badge({ label, tone = 'accent', icon }) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-0.5 ${TINT_CLASSES[tone]}`}>
      {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="font-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
