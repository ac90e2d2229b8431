/** @jest-environment jsdom */
import { AdvancedMarkerElement, Map as GoogleMap, initialize, mockInstances } from '@googlemaps/jest-mocks';
import { act, createRef } from 'react';
import { createRoot } from 'react-dom/client';

import { WebMapView } from '~/adapters/map/map-view.web';
import { WebMarker } from '~/adapters/map/marker.web';

const CAMERA = { lat: 45.27, lng: 13.71, zoom: 14 };

let root;

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  // The loader finds the mocked API, logs that, and inserts no script from Google.
  jest.spyOn(console, 'info').mockImplementation(() => {});
  initialize();
  Object.assign(globalThis.google.maps, {
    version: '3.62.0',
    Settings: { getInstance: () => ({}) },
    importLibrary: jest.fn(async (name) =>
      name === 'marker' ? globalThis.google.maps.marker : globalThis.google.maps,
    ),
  });
  root = createRoot(document.createElement('div'));
});

afterEach(() => act(() => root.unmount()));

function renderMapView(props) {
  return act(async () =>
    root.render(
      <WebMapView
        apiKey="key"
        mapId="map-id"
        attributionInset={0}
        initialCamera={CAMERA}
        onError={() => {}}
        {...props}
      />,
    ),
  );
}

const createMarker = (props) => (
  <WebMarker lat={45.27} lng={13.71} label="Luis Bravo, now" isAnimated={false} {...props}>
    <span>Luis</span>
  </WebMarker>
);

test('a marker shows its content at its position', async () => {
  await renderMapView({ children: createMarker() });

  await renderMapView({ children: createMarker({ lat: 45.28 }) });

  const [marker] = mockInstances.get(AdvancedMarkerElement);
  expect([marker.position, marker.title, marker.content.textContent]).toEqual([
    { lat: 45.28, lng: 13.71 },
    'Luis Bravo, now',
    'Luis',
  ]);
});

test('an animated marker passes through the positions between two fixes', async () => {
  jest.useFakeTimers();
  await renderMapView({ children: createMarker({ isAnimated: true }) });
  await renderMapView({ children: createMarker({ isAnimated: true, lat: 45.28 }) });
  const [marker] = mockInstances.get(AdvancedMarkerElement);

  act(() => jest.advanceTimersByTime(466));
  expect(marker.position.lat).toBeCloseTo(45.275, 3);
  act(() => jest.advanceTimersByTime(1000));
  expect(marker.position.lat).toBe(45.28);
  jest.useRealTimers();
});

test('moveCamera moves the Google map', async () => {
  const ref = createRef();
  await renderMapView({ ref });

  act(() => ref.current.moveCamera({ lat: 1, lng: 2, zoom: 16 }));

  expect(mockInstances.get(GoogleMap)[0].moveCamera).toHaveBeenLastCalledWith({
    center: { lat: expect.closeTo(1, 6), lng: expect.closeTo(2, 6) },
    zoom: 16,
  });
});

test('a refused key is an error', async () => {
  const onError = jest.fn();
  await renderMapView({ onError });

  window.gm_authFailure();

  expect(onError).toHaveBeenCalled();
});

test('a script that fails to load is an error', async () => {
  const onError = jest.fn();
  globalThis.google.maps.importLibrary.mockRejectedValue(new Error('network'));

  await renderMapView({ onError });

  expect(onError).toHaveBeenCalled();
});
