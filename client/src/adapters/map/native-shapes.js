import { useMemo } from 'react';
import { Circle, Polyline } from 'react-native-maps';

import { CIRCLE_FILL_OPACITY } from './types';

const FILL_ALPHA_HEX = Math.round(CIRCLE_FILL_OPACITY * 255).toString(16);

/** A line on the phone's Google map. */
export function NativePolyline({ positions, color, width }) {
  const coordinates = useMemo(
    () => positions.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
    [positions],
  );
  return <Polyline coordinates={coordinates} strokeColor={color} strokeWidth={width} />;
}

/** A circle on the phone's Google map. */
export function NativeCircle({ lat, lng, radiusM, color }) {
  return (
    <Circle
      center={{ latitude: lat, longitude: lng }}
      radius={radiusM}
      strokeColor={color}
      strokeWidth={1}
      fillColor={color + FILL_ALPHA_HEX}
    />
  );
}
