import DraggableSheet from '@gorhom/bottom-sheet';
import { useMemo } from 'react';

import { RosterSheetContent } from '~/components/dispatch/roster-sheet-content';
import { FLOATING_SHADOW } from '~/constants/theme';

const SHEET_STYLE = { ...FLOATING_SHADOW, borderTopLeftRadius: 28, borderTopRightRadius: 28 };

/** The members in a sheet that rests at each of `restingHeights`, or fills the screen below `topInset`. */
export function RosterSheet({ dashboard, restingHeights, topInset, snapIndex, onSnap }) {
  const [collapsedHeight, peekHeight] = restingHeights;
  const snapPoints = useMemo(() => [collapsedHeight, peekHeight, '100%'], [collapsedHeight, peekHeight]);
  const fullIndex = snapPoints.length - 1;

  // The library's own background, handle and container announce themselves as sliders, in English.
  return (
    <DraggableSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      index={snapIndex}
      snapPoints={snapPoints}
      topInset={topInset}
      style={SHEET_STYLE}
      onChange={onSnap}
    >
      <RosterSheetContent
        dashboard={dashboard}
        headerHeight={collapsedHeight}
        isExpanded={snapIndex === fullIndex}
        onExpand={() => onSnap(fullIndex)}
        onCollapse={() => onSnap(0)}
      />
    </DraggableSheet>
  );
}
