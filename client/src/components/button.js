import { ActivityIndicator, View } from 'react-native';

import { GradientFill } from '~/components/gradient-fill';
import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useTheme } from '~/contexts/theme-context';

const VARIANTS = {
  primary: { tone: 'onFill', gradient: 'primary', classes: 'bg-primary' },
  danger: { tone: 'onFill', gradient: 'danger', classes: 'bg-danger-fill' },
  secondary: { tone: 'default', classes: 'border border-muted' },
  ghost: { tone: 'accent', classes: '' },
};

/** A labelled button. While `isLoading`, a spinner replaces the label and presses are ignored. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  leading,
  isLoading = false,
  className = '',
  ...props
}) {
  const { colors } = useTheme();
  const { tone, gradient, classes } = VARIANTS[variant];
  const isCompact = size === 'compact';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      className={`items-center justify-center overflow-hidden rounded-2xl py-2 ${isCompact ? 'min-h-[44px] px-4' : 'min-h-[50px] px-5'} ${classes} ${className}`}
      {...props}
    >
      {gradient ? <GradientFill name={gradient} /> : null}
      {/* The hidden label keeps the button's width while the spinner shows. */}
      <View className={`max-w-full flex-row items-center gap-2 ${isLoading ? 'opacity-0' : ''}`}>
        {icon ? <Icon name={icon} size={isCompact ? 16 : 18} tone={tone} /> : leading}
        <Text variant={isCompact ? 'label' : 'heading'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} style={{ position: 'absolute' }} />
      ) : null}
    </Touchable>
  );
}
