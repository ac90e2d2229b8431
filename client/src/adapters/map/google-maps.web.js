// Everything that needs @vis.gl/react-google-maps, which is loaded with the first map.
export { WebMapView } from './map-view.web';
export { WebMarker } from './marker.web';
export { WebCircle, WebPolyline } from './shapes.web';
