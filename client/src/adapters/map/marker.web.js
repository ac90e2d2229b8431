import { AdvancedMarker, AdvancedMarkerAnchorPoint } from '@vis.gl/react-google-maps';

import { useAnimatedPosition } from './use-animated-position';

/** A marker of the browser's Google map. */
export function WebMarker({ lat, lng, zIndex, label, isAnimated, onPress, children }) {
  const position = useAnimatedPosition({ lat, lng, isAnimated });
  return (
    <AdvancedMarker
      position={position}
      anchorPoint={AdvancedMarkerAnchorPoint.CENTER}
      zIndex={zIndex}
      title={label}
      onClick={onPress}
    >
      {children}
    </AdvancedMarker>
  );
}
