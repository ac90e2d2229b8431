import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { LEVEL_TRANSITION_STYLE, withLevelTransition } from '~/components/talk/level-transition';

/** A translucent disc that grows by up to `maxGrowth` with `level`, a shared value from 0 to 1. */
export function Halo({ size, color, opacity, level, maxGrowth }) {
  const growth = useReducedMotion() ? 0 : maxGrowth;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withLevelTransition(1 + level.get() * growth) }],
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: color,
          opacity,
        },
        LEVEL_TRANSITION_STYLE,
        scaleStyle,
      ]}
    />
  );
}
