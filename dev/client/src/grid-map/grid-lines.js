import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { projectPosition } from '~/location/camera';

import { useViewport } from './viewport-context';

const CELL_SIZE = 64;
const CELLS_PER_BLOCK = 4;

function getLineOffsets(centre, length, spacing) {
  const first = (((length / 2 - centre) % spacing) + spacing) % spacing;
  return Array.from({ length: Math.ceil(length / spacing) }, (_, index) => first + index * spacing);
}

/** Lines that are fixed to the ground, and subdivide at each zoom level. */
export function GridLines({ color }) {
  const { camera, size } = useViewport();
  const centre = projectPosition(camera, camera.zoom);
  const cellSize = CELL_SIZE * 2 ** (camera.zoom % 1);
  const createPath = (spacing) =>
    [
      ...getLineOffsets(centre.x, size.width, spacing).map((x) => `M${x} 0V${size.height}`),
      ...getLineOffsets(centre.y, size.height, spacing).map((y) => `M0 ${y}H${size.width}`),
    ].join('');

  return (
    <Svg aria-hidden style={StyleSheet.absoluteFill} width={size.width} height={size.height}>
      <Path d={createPath(cellSize)} stroke={color} strokeWidth={1.5} />
      <Path d={createPath(cellSize * CELLS_PER_BLOCK)} stroke={color} strokeWidth={5} />
    </Svg>
  );
}
