import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DRAG_START_DISTANCE } from '~/constants/gestures';

/** Reports a vertical drag on its one child: `onDrag` and `onRelease` get the distance, positive downwards. */
export function DragArea({ onDrag, onRelease, children }) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onUpdate(({ translationY }) => onDrag?.(translationY))
    .onEnd(({ translationY }) => onRelease(translationY));

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
