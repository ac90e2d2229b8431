import { View } from 'react-native';

import { Text } from '~/components/text';

/** A group of rows with an optional heading above and an optional note below. */
export function Section({ title, footer, children }) {
  return (
    <View className="gap-1.5">
      {title ? (
        <Text variant="overline" tone="muted" role="heading" aria-level={2} className="px-1 pt-2">
          {title}
        </Text>
      ) : null}
      {children}
      {footer ? (
        <Text variant="caption" tone="muted" className="px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
