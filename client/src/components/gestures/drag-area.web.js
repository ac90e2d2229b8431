import { useRef } from 'react';
import { View } from 'react-native';

import { DRAG_START_DISTANCE } from '~/constants/gestures';

/** Reports a vertical drag on its one child: `onDrag` and `onRelease` get the distance, positive downwards. */
export function DragArea({ onDrag, onRelease, children }) {
  const startYRef = useRef(null);
  const isDragging = ({ currentTarget, pointerId }) => currentTarget.hasPointerCapture(pointerId);

  function handlePointerMove(event) {
    if (event.buttons === 0 || startYRef.current === null) return;
    const distance = event.clientY - startYRef.current;
    // Capturing any earlier would take the click from a button inside.
    const hasStarted = Math.abs(distance) > DRAG_START_DISTANCE || event.type === 'pointerleave';
    if (hasStarted) event.currentTarget.setPointerCapture(event.pointerId);
    if (isDragging(event)) onDrag?.(distance);
  }

  function endDrag(event, distance) {
    if (isDragging(event)) onRelease(distance);
    startYRef.current = null;
  }

  return (
    <View
      style={{ touchAction: 'none', userSelect: 'none' }}
      onPointerDown={(event) => (startYRef.current = event.clientY)}
      onPointerMove={handlePointerMove}
      onPointerLeave={handlePointerMove}
      onPointerUp={(event) => endDrag(event, event.clientY - startYRef.current)}
      onPointerCancel={(event) => endDrag(event, 0)}
    >
      {children}
    </View>
  );
}
