import { WebMapView } from './web-map-view';
import { WebMarker } from './web-marker';
import { WebCircle, WebPolyline } from './web-shapes';

/** @returns {import('./types').MapAdapter} */
export function createMap() {
  const apiKey = process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY;
  // Advanced markers need a map id.
  const mapId = process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID;
  return {
    isConfigured: Boolean(apiKey && mapId),
    MapView: (props) => <WebMapView apiKey={apiKey} mapId={mapId} {...props} />,
    Marker: WebMarker,
    Polyline: WebPolyline,
    Circle: WebCircle,
  };
}
