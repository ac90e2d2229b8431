import { APIProvider, ColorScheme, Map as GoogleMap } from '@vis.gl/react-google-maps';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM, panCamera } from '~/location/camera';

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
  attributionInset,
  isInteractive,
  onCameraChange,
  onTilesLoaded,
  onError,
  onPress,
  children,
}) {
  // The map has no padding option, so it ends above the bars that would cover Google's logo. That puts its
  // centre above the centre of the whole view.
  const toMapCamera = (viewCamera) => panCamera(viewCamera, { x: 0, y: -attributionInset / 2 });
  const toViewCamera = (mapCamera) => panCamera(mapCamera, { x: 0, y: attributionInset / 2 });
  // The camera is a controlled prop, so a move made before the script has loaded is not lost.
  const [camera, setCamera] = useState(() => toMapCamera(initialCamera));
  const cameraRef = useRef(camera);

  function storeCamera(mapCamera) {
    cameraRef.current = mapCamera;
    setCamera(mapCamera);
  }

  useImperativeHandle(ref, () => ({ moveCamera: (viewCamera) => storeCamera(toMapCamera(viewCamera)) }));
  useEffect(() => subscribeToAuthFailure(onError), [onError]);

  return (
    <APIProvider apiKey={apiKey} onError={onError}>
      <GoogleMap
        mapId={mapId}
        style={{ position: 'absolute', top: 0, height: `calc(100% - ${attributionInset}px)` }}
        center={{ lat: camera.lat, lng: camera.lng }}
        zoom={camera.zoom}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        isFractionalZoomEnabled
        colorScheme={scheme === 'dark' ? ColorScheme.DARK : ColorScheme.LIGHT}
        gestureHandling={isInteractive ? 'greedy' : 'none'}
        disableDefaultUI
        clickableIcons={false}
        onCameraChanged={({ detail }) => storeCamera({ ...detail.center, zoom: detail.zoom })}
        onIdle={() => onCameraChange(toViewCamera(cameraRef.current))}
        onTilesLoaded={onTilesLoaded}
        onClick={onPress}
      >
        {children}
      </GoogleMap>
    </APIProvider>
  );
}
