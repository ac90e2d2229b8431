import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RingArc } from '~/components/talk/ring-arc';

const ROTATION_STYLE = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 900,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** An arc that turns around the PTT button while the app waits for the server. */
export function SpinnerRing({ size, color }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={[{ position: 'absolute' }, isMotionReduced ? null : ROTATION_STYLE]}>
      <RingArc size={size} fraction={0.22} color={color} hasTrack />
    </Animated.View>
  );
}
