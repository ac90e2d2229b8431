import { createContext, useEffect, useImperativeHandle, useRef, useState } from 'react';

import { useLazyModule } from '~/hooks/use-lazy-module';

const importGoogleMaps = () => import('./google-maps.web');

/** Gives a map's children the components of google-maps.web.js. */
export const GoogleMapsContext = createContext(null);

/** Renders WebMapView once its code has loaded, at the camera that was last requested. */
export function LazyMapView({ ref, initialCamera, onError, ...props }) {
  const { module: googleMaps, isFailed } = useLazyModule(importGoogleMaps);
  const [firstCamera, setFirstCamera] = useState(initialCamera);
  const viewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => (viewRef.current ? viewRef.current.moveCamera(camera) : setFirstCamera(camera)),
  }));
  useEffect(() => {
    if (isFailed) onError();
  }, [isFailed, onError]);

  if (!googleMaps) return null;
  return (
    <GoogleMapsContext value={googleMaps}>
      <googleMaps.WebMapView ref={viewRef} initialCamera={firstCamera} onError={onError} {...props} />
    </GoogleMapsContext>
  );
}
