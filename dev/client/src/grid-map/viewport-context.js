import { createContext, useContext } from 'react';

import { getCameraOffset } from '~/location/camera';

export const ViewportContext = createContext(null);

/** Returns the map's `camera`, and `getPoint(position)`, which gives a position's coordinates in the view. */
export function useViewport() {
  const { camera, size } = useContext(ViewportContext);

  function getPoint(position) {
    const { x, y } = getCameraOffset(camera, position);
    return { x: size.width / 2 + x, y: size.height / 2 + y };
  }

  return { camera, size, getPoint };
}
