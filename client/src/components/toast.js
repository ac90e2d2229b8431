import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { FLOATING_SHADOW } from '~/constants/theme';

const TOAST_DURATION_MS = 4000;

const TONE_APPEARANCES = {
  info: { icon: 'info', tone: 'accent', borderClass: 'border-accent' },
  success: { icon: 'check', tone: 'receiving', borderClass: 'border-receiving' },
  warning: { icon: 'alert-triangle', tone: 'warning', borderClass: 'border-warning' },
  error: { icon: 'alert-circle', tone: 'danger', borderClass: 'border-danger' },
};

/** One toast. Calls `onDismiss(id)` after four seconds, or on a press. */
export function Toast({ id, message, tone = 'info', onDismiss }) {
  const { borderClass, ...tileProps } = TONE_APPEARANCES[tone];
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 32 }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, { duration: 350, dampingRatio: 0.7 }));
    AccessibilityInfo.announceForAccessibility(message);
    const timerId = setTimeout(() => onDismiss(id), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [id, message, onDismiss, progress]);

  return (
    <Animated.View style={[{ maxWidth: '100%' }, entryStyle]}>
      <Touchable
        onPress={() => onDismiss(id)}
        className={`flex-row items-center gap-3 rounded-[20px] border-[1.5px] bg-bar py-2.5 pe-4 ps-2.5 ${borderClass}`}
        style={FLOATING_SHADOW}
      >
        <IconTile {...tileProps} size={36} isRound />
        <Text variant="label" role="alert" className="shrink">
          {message}
        </Text>
      </Touchable>
    </Animated.View>
  );
}
