import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_ANIMATION_MS } from './types';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const REDRAW_WINDOW_MS = 500;

/** A marker of the phone's Google map. */
export function NativeMarker({ lat, lng, zIndex, label, appearanceKey, isAnimated, onPress, children }) {
  const markerRef = useRef(null);
  const previousPositionRef = useRef({ lat, lng });
  const coordinate = { latitude: lat, longitude: lng };
  const [initialCoordinate] = useState(coordinate);
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState(null);
  // Android moves a marker smoothly only by command. iOS has no such command for Google markers, and animates
  // a changed `coordinate` by itself.
  const isMovedByCommand = Platform.OS === 'android' && isAnimated;

  useEffect(() => {
    const previous = previousPositionRef.current;
    previousPositionRef.current = { lat, lng };
    if (!isMovedByCommand || (lat === previous.lat && lng === previous.lng)) return;
    markerRef.current.animateMarkerToCoordinate({ latitude: lat, longitude: lng }, MARKER_ANIMATION_MS);
  }, [isMovedByCommand, lat, lng]);

  // A tracked marker is rasterised on every frame, so tracking stays on only briefly after each change.
  useEffect(() => {
    const timerId = setTimeout(() => setDrawnAppearanceKey(appearanceKey), REDRAW_WINDOW_MS);
    return () => clearTimeout(timerId);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={isMovedByCommand ? initialCoordinate : coordinate}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      onPress={onPress}
      stopPropagation
    >
      {children}
    </Marker>
  );
}
