import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Fades its children out and in while `isActive`. With reduced motion they stay opaque. */
export function Pulse({ isActive = true, halfPeriodMs = 800, style, children }) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(isActive ? withRepeat(withTiming(0.45, { duration: halfPeriodMs }), -1, true) : 1);
  }, [isActive, halfPeriodMs, opacity]);

  return <Animated.View style={[style, opacityStyle]}>{children}</Animated.View>;
}
