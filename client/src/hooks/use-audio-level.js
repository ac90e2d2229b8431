import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the level of the speech being sent or played, from 0 to 1, without rendering per frame. */
export function useAudioLevel() {
  const { radio } = useRuntime();
  const level = useSharedValue(0);
  useEffect(() => radio.subscribeLevel((value) => level.set(value)), [radio, level]);
  return level;
}
