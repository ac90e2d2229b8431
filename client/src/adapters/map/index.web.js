import { useContext } from 'react';

import { GoogleMapsContext, LazyMapView } from './lazy-map-view.web';

function createMapChild(componentName) {
  return function MapChild(props) {
    const Component = useContext(GoogleMapsContext)[componentName];
    return <Component {...props} />;
  };
}

/** @returns {import('./types').MapAdapter} */
export function createMap() {
  const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;
  // Advanced markers need a map id.
  const mapId = process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID;
  return {
    isConfigured: Boolean(apiKey && mapId),
    MapView: (props) => <LazyMapView apiKey={apiKey} mapId={mapId} {...props} />,
    Marker: createMapChild('WebMarker'),
    Polyline: createMapChild('WebPolyline'),
    Circle: createMapChild('WebCircle'),
  };
}
