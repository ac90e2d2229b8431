import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

/** A button on a `StatusStrip`. */
export function StripAction({ label, onPress }) {
  return (
    <Touchable
      onPress={onPress}
      className="min-h-[44px] grow items-center justify-center rounded-2xl border border-on-fill px-3"
    >
      <Text variant="label" tone="onFill" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}
