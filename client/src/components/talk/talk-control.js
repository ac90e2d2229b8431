import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

/** A round, labelled button in the row under the PTT button. */
export function TalkControl({ icon, label, isActive = false, badgeCount = 0, ...props }) {
  return (
    <Touchable className="min-w-[72px] shrink items-center gap-1 rounded-2xl" {...props}>
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${isActive ? 'bg-tint' : 'bg-card desktop:bg-page'}`}
      >
        <Icon name={icon} tone={isActive ? 'accent' : 'default'} />
        {badgeCount > 0 ? (
          <View className="absolute -end-1 -top-1 min-w-5 items-center rounded-full bg-warning-fill px-1 py-0.5">
            <Text variant="small" tone="onWarning" allowFontScaling={false} className="font-bold">
              {badgeCount}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="small" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
