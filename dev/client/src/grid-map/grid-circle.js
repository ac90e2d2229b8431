import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CIRCLE_FILL_OPACITY } from '~/adapters/map/types';

import { useViewport } from './viewport-context';

const METRES_PER_LATITUDE_DEGREE = 111_195;

/** The stand-in's `Circle`. */
export function GridCircle({ lat, lng, radiusM, color }) {
  const { size, getPoint } = useViewport();
  const { x, y } = getPoint({ lat, lng });
  const radius = y - getPoint({ lat: lat + radiusM / METRES_PER_LATITUDE_DEGREE, lng }).y;

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        <Circle cx={x} cy={y} r={radius} stroke={color} fill={color} fillOpacity={CIRCLE_FILL_OPACITY} />
      </Svg>
    </View>
  );
}
