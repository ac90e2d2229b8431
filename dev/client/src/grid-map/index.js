import { GridCircle } from './grid-circle';
import { GridMapView } from './grid-map-view';
import { GridMarker } from './grid-marker';
import { GridPolyline } from './grid-polyline';

/** Returns the stand-in for Google's map: the same projection and gestures over a plain grid. */
export function createGridMap() {
  return {
    isConfigured: true,
    MapView: GridMapView,
    Marker: GridMarker,
    Polyline: GridPolyline,
    Circle: GridCircle,
  };
}
