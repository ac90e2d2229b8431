import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

/** A setting with its current `value`. With `onPress` and no `trailing`, it ends in a chevron. */
export function SettingsRow({ icon, label, description, value, tone, trailing, onPress, ...props }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      className="min-h-[56px] flex-row items-center gap-3 rounded-2xl bg-card py-2 pe-3 ps-2"
      {...props}
    >
      <IconTile icon={icon} size={40} tone={tone} />
      <View className="flex-1">
        <Text tone={tone} className="font-medium">
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="callout" tone="muted" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {trailing ??
        (onPress ? (
          <View className="-ms-1.5">
            <Icon name="chevron-right" size={18} tone="muted" />
          </View>
        ) : null)}
    </Container>
  );
}
