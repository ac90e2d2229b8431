import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

const LARGE_FONT_SCALE = 1.3;

/** A list item on its own card. `actions` are outside the pressable area, so that buttons never nest. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  actions,
  onPress,
  isSelected = false,
  accessibilityLabel,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const lineCount = useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 2 : 1;

  return (
    <View
      className={`flex-row items-center rounded-2xl border-2 bg-card ${isSelected ? 'border-accent' : 'border-card'}`}
    >
      <Container
        onPress={onPress}
        aria-label={onPress ? accessibilityLabel : undefined}
        className="min-h-[64px] flex-1 flex-row items-center gap-3 rounded-[14px] px-2.5 py-2"
        {...props}
      >
        {icon ? <IconTile icon={icon} /> : leading}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={lineCount} className="shrink">
              {title}
            </Text>
            {badge}
          </View>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" tone="muted" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {trailing}
      </Container>
      {actions ? <View className="flex-row items-center pe-1">{actions}</View> : null}
    </View>
  );
}
