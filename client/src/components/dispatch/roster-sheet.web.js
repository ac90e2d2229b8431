import { useState } from 'react';
import { View } from 'react-native';

import { RosterSheetContent } from '~/components/dispatch/roster-sheet-content';
import { DragArea } from '~/components/gestures/drag-area';
import { FLOATING_SHADOW } from '~/constants/theme';

const SNAP_DISTANCE = 32;

/** The members in a sheet that rests at each of `restingHeights`, or fills the screen below `topInset`. */
export function RosterSheet({ dashboard, restingHeights, topInset, snapIndex, onSnap }) {
  const [dragDistance, setDragDistance] = useState(0);
  const fullIndex = restingHeights.length;
  const fullHeight = `100% - ${topInset}px`;
  const restingHeight = snapIndex === fullIndex ? fullHeight : `${restingHeights[snapIndex]}px`;
  const height = `clamp(${restingHeights[0]}px, ${restingHeight} - ${dragDistance}px, ${fullHeight})`;

  function handleRelease(distance) {
    setDragDistance(0);
    if (Math.abs(distance) < SNAP_DISTANCE) return;
    onSnap(Math.min(fullIndex, Math.max(0, snapIndex - Math.sign(distance))));
  }

  return (
    <View className="absolute inset-x-0 bottom-0 rounded-t-[28px]" style={[FLOATING_SHADOW, { height }]}>
      <RosterSheetContent
        dashboard={dashboard}
        headerHeight={restingHeights[0]}
        isExpanded={snapIndex === fullIndex}
        onExpand={() => onSnap(fullIndex)}
        onCollapse={() => onSnap(0)}
        wrapHeader={(header) => (
          <DragArea onDrag={setDragDistance} onRelease={handleRelease}>
            {header}
          </DragArea>
        )}
      />
    </View>
  );
}
