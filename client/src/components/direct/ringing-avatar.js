import { useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Avatar } from '~/components/avatar';
import { Halo } from '~/components/talk/halo';
import { HALO_COLORS } from '~/constants/theme';

const AVATAR_SIZE = 96;
const HALF_PERIOD_MS = 700;

/** The other party's avatar inside two pulsing halos. */
export function RingingAvatar({ haloName, ...avatarProps }) {
  const level = useSharedValue(0);
  const haloProps = { level, color: HALO_COLORS[haloName] };

  useEffect(() => {
    level.set(withRepeat(withTiming(1, { duration: HALF_PERIOD_MS }), -1, true));
  }, [level]);

  return (
    <View className="h-[168px] w-[168px] items-center justify-center">
      <Halo {...haloProps} size={144} opacity={0.14} maxGrowth={0.16} />
      <Halo {...haloProps} size={118} opacity={0.28} maxGrowth={0.1} />
      <Avatar {...avatarProps} size={AVATAR_SIZE} />
    </View>
  );
}
