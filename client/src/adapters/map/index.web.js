import { WebMapView } from './map-view.web';
import { WebMarker } from './marker.web';
import { WebCircle, WebPolyline } from './shapes.web';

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
