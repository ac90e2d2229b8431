import { APIProvider, ColorScheme, Map as GoogleMap } from '@vis.gl/react-google-maps';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '~/location/camera';

const errorListeners = new Set();

/** Google reports a refused key only through this global, which @vis.gl/react-google-maps does not define. */
function subscribeToAuthFailure(listener) {
  errorListeners.add(listener);
  window.gm_authFailure = () => errorListeners.forEach((notifyListener) => notifyListener());
  return () => errorListeners.delete(listener);
}

/** The Google map in browsers. */
export function WebMapView({
  ref,
  apiKey,
  mapId,
  initialCamera,
  scheme,
  isInteractive,
  onCameraChange,
  onTilesLoaded,
  onError,
  onPress,
  children,
}) {
  // The camera is a controlled prop, so a move made before the script has loaded is not lost.
  const [camera, setCamera] = useState(initialCamera);
  const cameraRef = useRef(initialCamera);

  function moveCamera(nextCamera) {
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
  }

  useImperativeHandle(ref, () => ({ moveCamera }));
  useEffect(() => subscribeToAuthFailure(onError), [onError]);

  return (
    <APIProvider apiKey={apiKey} onError={onError}>
      <GoogleMap
        mapId={mapId}
        style={{ position: 'absolute', inset: 0 }}
        center={{ lat: camera.lat, lng: camera.lng }}
        zoom={camera.zoom}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        isFractionalZoomEnabled
        colorScheme={scheme === 'dark' ? ColorScheme.DARK : ColorScheme.LIGHT}
        gestureHandling={isInteractive ? 'greedy' : 'none'}
        disableDefaultUI
        clickableIcons={false}
        onCameraChanged={({ detail }) => moveCamera({ ...detail.center, zoom: detail.zoom })}
        onIdle={() => onCameraChange(cameraRef.current)}
        onTilesLoaded={onTilesLoaded}
        onClick={onPress}
      >
        {children}
      </GoogleMap>
    </APIProvider>
  );
}
