import { Easing, withTiming } from 'react-native-reanimated';

import { LEVEL_INTERVAL_MS } from '~/hooks/use-audio-level';

export const LEVEL_TRANSITION_STYLE = {};

/** Animates a transform value until the next audio level, on the UI thread. */
export function withLevelTransition(value) {
  'worklet';
  return withTiming(value, { duration: LEVEL_INTERVAL_MS, easing: Easing.linear });
}
