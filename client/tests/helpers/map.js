import { fireEvent, screen } from '@testing-library/react-native';

/** Gives the map its size, without which it does not mount. */
export async function layOutMap() {
  const canvas = await screen.findByTestId('map-canvas', { includeHiddenElements: true });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}
