import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RingArc } from '~/components/talk/ring-arc';

/** An arc that turns around the PTT button while the app waits for the server. */
export function SpinnerRing({ size, color }) {
  const angleDeg = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  useEffect(() => {
    angleDeg.set(withRepeat(withTiming(360, { duration: 900, easing: Easing.linear }), -1));
  }, [angleDeg]);

  return (
    <Animated.View style={[{ position: 'absolute' }, rotationStyle]}>
      <RingArc size={size} fraction={0.22} color={color} hasTrack />
    </Animated.View>
  );
}
