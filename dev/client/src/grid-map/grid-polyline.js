import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useViewport } from './viewport-context';

/** The stand-in's `Polyline`. */
export function GridPolyline({ positions, color, width }) {
  const { size, getPoint } = useViewport();
  const points = positions.map(getPoint).map(({ x, y }) => `${x},${y}`);

  return (
    <View aria-hidden testID="map-trail" pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
