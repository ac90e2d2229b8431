import { createElement, useImperativeHandle } from 'react';

/** A map that renders host elements named after its parts, and records camera moves and marker renders. */
export function createFakeMap({ isConfigured = true } = {}) {
  const cameras = [];
  const renderedLabels = [];

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        cameras.push(camera);
        props.onCameraChange(camera);
      },
    }));
    return createElement('MapView', { testID: 'map-view', ...props });
  }

  function Marker({ label, ...props }) {
    renderedLabels.push(label);
    return createElement('Marker', { accessible: true, role: 'button', 'aria-label': label, ...props });
  }

  return {
    isConfigured,
    MapView,
    Marker,
    Polyline: (props) => createElement('Polyline', { testID: 'map-trail', ...props }),
    Circle: (props) => createElement('Circle', { testID: 'map-circle', ...props }),
    cameras,
    renderedLabels,
  };
}
