import { ActivityIndicator, View } from 'react-native';

import { Icon } from '~/components/icon';
import { useTheme } from '~/contexts/theme-context';

/** Marks a row whose press rings its person, and spins while that request is pending. */
export function CallIcon({ isLoading }) {
  const { colors } = useTheme();

  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-tint">
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="phone" size={16} tone="accent" />
      )}
    </View>
  );
}
