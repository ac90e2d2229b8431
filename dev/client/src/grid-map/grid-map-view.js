import { useLocalSearchParams } from 'expo-router';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MAP_COLORS } from '~/constants/map-style';
import { clampZoom, panCamera } from '~/location/camera';

import { GridLines } from './grid-lines';
import { ViewportContext } from './viewport-context';

const IDLE_DELAY_MS = 120;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** The stand-in's `MapView`. Drag pans; pinch and the mouse wheel zoom. `?tiles=refused` imitates a refused key. */
export function GridMapView({
  ref,
  initialCamera,
  scheme,
  isInteractive,
  onCameraChange,
  onTilesLoaded,
  onError,
  onPress,
  children,
}) {
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState(null);
  const viewport = useMemo(() => ({ camera, size }), [camera, size]);
  const { land, road } = MAP_COLORS[scheme];

  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
  const reportTiles = useLocalSearchParams().tiles === 'refused' ? onError : onTilesLoaded;
  useEffect(() => void reportTiles(), [reportTiles]);
  useEffect(() => {
    const timerId = setTimeout(() => onCameraChange(camera), IDLE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [camera, onCameraChange]);

  function changeZoom(zoomDelta) {
    if (isInteractive) setCamera((current) => ({ ...current, zoom: clampZoom(current.zoom + zoomDelta) }));
  }

  const dragGesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .enabled(isInteractive)
      .onChange(({ changeX, changeY }) =>
        setCamera((current) => panCamera(current, { x: -changeX, y: -changeY })),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => changeZoom(Math.log2(scaleChange))),
  );
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(() => onPress());

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: land, zIndex: 0 }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onWheel={({ deltaY }) => changeZoom(-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
    >
      {size ? (
        <ViewportContext value={viewport}>
          <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              <GridLines color={road} />
            </View>
          </GestureDetector>
          {children}
        </ViewportContext>
      ) : null}
    </View>
  );
}
