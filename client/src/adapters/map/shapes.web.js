import { Circle, Polyline } from '@vis.gl/react-google-maps';

import { CIRCLE_FILL_OPACITY } from './types';

/** A line on the browser's Google map. */
export function WebPolyline({ positions, color, width }) {
  return <Polyline path={positions} strokeColor={color} strokeWeight={width} clickable={false} />;
}

/** A circle on the browser's Google map. */
export function WebCircle({ lat, lng, radiusM, color }) {
  return (
    <Circle
      center={{ lat, lng }}
      radius={radiusM}
      strokeColor={color}
      strokeWeight={1}
      fillColor={color}
      fillOpacity={CIRCLE_FILL_OPACITY}
      clickable={false}
    />
  );
}
