import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { GradientFill } from '~/components/gradient-fill';

const SHAKE_OFFSETS = [-1, 1, -0.6, 0.6, 0];

/** The round face of a PTT control. It sinks while the floor is requested, and shakes on a refusal. */
export function PttDisc({ view, size, children }) {
  const shakeOffset = useSharedValue(0);
  const scale = view.state === 'requesting' ? 0.95 : 1;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: shakeOffset.get() * size * 0.05 },
      { scale: withTiming(scale, { duration: 90 }) },
    ],
  }));

  useEffect(() => {
    if (!view.isRefusal) return;
    shakeOffset.set(withSequence(...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: 55 }))));
  }, [view.isRefusal, shakeOffset]);

  return (
    <Animated.View style={motionStyle}>
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: size, height: size }}
      >
        <GradientFill name={view.fill} />
        <View className="items-center gap-1.5">{children}</View>
      </View>
    </Animated.View>
  );
}
