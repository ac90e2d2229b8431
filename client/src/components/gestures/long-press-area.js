import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { LONG_PRESS_MAX_DRIFT } from '~/constants/gestures';

const HIT_SLOP = 8;

/** Calls `onBegin` at a press on its one child, `onComplete` after `durationMs`, and `onEnd` in any case. */
export function LongPressArea({ durationMs, testId, onBegin, onComplete, onEnd, children }) {
  const gesture = Gesture.LongPress()
    .withTestId(testId)
    .runOnJS(true)
    .minDuration(durationMs)
    .maxDistance(LONG_PRESS_MAX_DRIFT)
    .shouldCancelWhenOutside(false)
    .hitSlop(HIT_SLOP)
    .onBegin(onBegin)
    .onStart(onComplete)
    .onFinalize(onEnd);

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
