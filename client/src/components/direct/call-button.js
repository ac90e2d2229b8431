import { ActivityIndicator, View } from 'react-native';

import { GradientFill } from '~/components/gradient-fill';
import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useTheme } from '~/contexts/theme-context';

const VARIANTS = {
  accept: { icon: 'phone', gradient: 'receiving' },
  end: { icon: 'phone-off', gradient: 'danger' },
};

/** A round accept or end button: 64 points with its label below, or 44 without when `isCompact`. */
export function CallButton({ variant, label, onPress, isLoading = false, isCompact = false }) {
  const { colors } = useTheme();
  const { icon, gradient } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      className={`items-center gap-1.5 ${isCompact ? 'rounded-full' : 'min-w-[88px] shrink rounded-2xl'}`}
    >
      <View
        className={`items-center justify-center overflow-hidden rounded-full ${isCompact ? 'h-11 w-11' : 'h-16 w-16'}`}
      >
        <GradientFill name={gradient} />
        <View>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.onFill} />
          ) : (
            <Icon name={icon} size={isCompact ? 18 : 26} tone="onFill" />
          )}
        </View>
      </View>
      {isCompact ? null : <Text variant="label">{label}</Text>}
    </Touchable>
  );
}
