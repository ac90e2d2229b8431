import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useRuntime } from '~/contexts/runtime-context';

/** Four audio frames. Each update restyles every meter, on the thread that carries audio in a browser. */
export const LEVEL_INTERVAL_MS = 80;

/** Returns the level of the speech being sent or played, from 0 to 1, without rendering per frame. */
export function useAudioLevel() {
  const { radio, adapters } = useRuntime();
  const level = useSharedValue(0);

  useEffect(() => {
    let lastIntervalIndex = null;
    return radio.subscribeLevel((value) => {
      const intervalIndex = Math.floor(adapters.clock.now() / LEVEL_INTERVAL_MS);
      // 0 is the last level of a transmission, so it is never skipped.
      if (intervalIndex !== lastIntervalIndex || value === 0) level.set(value);
      lastIntervalIndex = intervalIndex;
    });
  }, [radio, adapters, level]);

  return level;
}
