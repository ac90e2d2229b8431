import Animated, { useReducedMotion } from 'react-native-reanimated';

const FADE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.45 } };

/** Fades its children out and in while `isActive`. With reduced motion they stay opaque. */
export function Pulse({ isActive = true, halfPeriodMs = 800, style, children }) {
  const isAnimated = !useReducedMotion() && isActive;
  // Unlike `withRepeat`, a CSS animation takes no time from the browser thread that carries audio.
  const fadeStyle = {
    animationName: FADE_KEYFRAMES,
    animationDuration: halfPeriodMs,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };

  return <Animated.View style={[style, isAnimated ? fadeStyle : null]}>{children}</Animated.View>;
}
