import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { createMapStyle } from '~/constants/map-style';
import { MAX_ZOOM, MIN_ZOOM } from '~/location/camera';

const CAMERA_ANIMATION_MS = 400;

const toNativeCamera = ({ lat, lng, zoom }) => ({
  center: { latitude: lat, longitude: lng },
  zoom,
  heading: 0,
  pitch: 0,
});

/** The Google map on phones. The SDKs report neither a refused key nor a failed tile, so `onError` is unused. */
export function NativeMapView({
  ref,
  initialCamera,
  scheme,
  attributionInset,
  isInteractive,
  onCameraChange,
  onTilesLoaded,
  onPress,
  children,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [requestedCamera, setRequestedCamera] = useState(null);
  const mapStyle = useMemo(() => createMapStyle(scheme), [scheme]);
  // The bottom padding keeps Google's logo visible, as its terms require. Equal top padding keeps the camera's
  // position at the centre of the view. Android has no map to pad before it is ready.
  const inset = isReady ? attributionInset : 0;

  // The native view drops commands until it is ready, so a move waits in state.
  useImperativeHandle(ref, () => ({ moveCamera: setRequestedCamera }));
  useEffect(() => {
    if (!isReady || !requestedCamera) return;
    mapRef.current.animateCamera(toNativeCamera(requestedCamera), { duration: CAMERA_ANIMATION_MS });
  }, [isReady, requestedCamera]);

  async function reportCamera() {
    const { center, zoom } = await mapRef.current.getCamera();
    onCameraChange({ lat: center.latitude, lng: center.longitude, zoom });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      customMapStyle={mapStyle}
      mapPadding={{ top: inset, bottom: inset, left: 0, right: 0 }}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
    >
      {children}
    </MapView>
  );
}
