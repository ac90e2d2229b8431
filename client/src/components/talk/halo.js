import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

/** A translucent disc that grows by up to `maxGrowth` with `level`, a shared value from 0 to 1. */
export function Halo({ size, color, opacity, level, maxGrowth }) {
  const growth = useReducedMotion() ? 0 : maxGrowth;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1 + level.get() * growth, { duration: 100 }) }],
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
        scaleStyle,
      ]}
    />
  );
}
