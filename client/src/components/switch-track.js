import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLayoutDirection } from '~/contexts/direction-context';

const THUMB_TRAVEL = 18;

/** The drawing of a switch. The pressable that contains it carries the role and the state. */
export function SwitchTrack({ value }) {
  const travel = useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = value ? travel : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 140 }) }],
  }));

  return (
    <View
      className={`h-[28px] w-[46px] flex-row rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-control'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-on-fill" />
      </Animated.View>
    </View>
  );
}
