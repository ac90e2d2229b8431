import { useEffect, useRef, useState } from 'react';

import { interpolatePosition } from '~/utils/geo';

import { MARKER_ANIMATION_MS } from './types';

/** Returns a position that moves linearly to `lat` and `lng`, or follows them at once unless `isAnimated`. */
export function useAnimatedPosition({ lat, lng, isAnimated }) {
  const [position, setPosition] = useState({ lat, lng });
  const positionRef = useRef(position);

  useEffect(() => {
    const from = positionRef.current;
    if (!isAnimated || (from.lat === lat && from.lng === lng)) return undefined;

    let startMs = null;
    let frameId = requestAnimationFrame(function renderFrame(frameMs) {
      startMs ??= frameMs;
      const fraction = (frameMs - startMs) / MARKER_ANIMATION_MS;
      positionRef.current = fraction < 1 ? interpolatePosition(from, { lat, lng }, fraction) : { lat, lng };
      setPosition(positionRef.current);
      if (fraction < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, isAnimated]);

  return isAnimated ? position : { lat, lng };
}
