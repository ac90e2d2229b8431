import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { TINT_CLASSES } from '~/constants/tint-classes';

const DEFAULT_ICONS = {
  warning: 'alert-triangle',
  danger: 'alert-circle',
  accent: 'info',
  receiving: 'check-circle',
};

/** An inline notice with an optional action. It is opaque, so it also works over a map. */
export function Banner({ message, tone = 'warning', icon = DEFAULT_ICONS[tone], actionLabel, onAction }) {
  return (
    <View className="overflow-hidden rounded-2xl bg-card">
      <View className={`min-h-[44px] flex-row items-center gap-2.5 ps-3 ${TINT_CLASSES[tone]}`}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="callout" role={tone === 'accent' ? undefined : 'alert'} className="flex-1 py-2.5 pe-3">
          {message}
        </Text>
        {onAction ? (
          <Touchable
            onPress={onAction}
            className="-ms-5 min-h-[44px] max-w-[45%] justify-center rounded-2xl px-3"
          >
            <Text variant="label" tone={tone}>
              {actionLabel}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}
