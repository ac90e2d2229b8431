import { Platform } from 'react-native';

import { NativeCircle, NativePolyline } from './native-shapes';
import { NativeMapView } from './native-map-view';
import { NativeMarker } from './native-marker';

/** @returns {import('./types').MapAdapter} */
export function createMap() {
  // The config plugin writes these keys into the native projects. Android crashes if a map mounts without one.
  const apiKey = Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  });
  return {
    isConfigured: Boolean(apiKey),
    MapView: NativeMapView,
    Marker: NativeMarker,
    Polyline: NativePolyline,
    Circle: NativeCircle,
  };
}
