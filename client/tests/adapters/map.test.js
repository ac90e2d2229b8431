import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createMap } from '~/adapters/map';
import { MAP_COLORS } from '~/constants/map-style';

import { commands } from '../fakes/react-native-maps';

jest.mock('react-native-maps', () => require('../fakes/react-native-maps'));

const { MapView, Marker } = createMap();
const CAMERA = { lat: 45.27, lng: 13.71, zoom: 14 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function renderMapView(props) {
  render(<MapView initialCamera={CAMERA} scheme="light" attributionInset={0} isInteractive {...props} />);
  return screen.getByTestId('GoogleMap');
}

const createMarker = (props) => <Marker lat={45.27} lng={13.71} appearanceKey="now" isAnimated {...props} />;

test('without a key the map is not configured', () => {
  expect(createMap().isConfigured).toBe(false);
});

test('the map is a Google map at the initial camera, in the dark style', () => {
  const { props } = renderMapView({ scheme: 'dark' });

  expect(props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: 45.27 }, zoom: 14 },
  });
  expect(props.customMapStyle[0].stylers).toEqual([{ color: MAP_COLORS.dark.land }]);
});

test('moveCamera animates the camera once the map is ready', () => {
  const ref = createRef();
  const map = renderMapView({ ref });

  act(() => ref.current.moveCamera({ lat: 1, lng: 2, zoom: 16 }));
  expect(commands.animateCamera).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');

  expect(commands.animateCamera.mock.lastCall[0]).toMatchObject({
    center: { latitude: 1, longitude: 2 },
    zoom: 16,
  });
});

test('the end of a gesture reports the camera', async () => {
  const onCameraChange = jest.fn();
  commands.getCamera.mockResolvedValue({ center: { latitude: 1, longitude: 2 }, zoom: 9.5 });

  await renderMapView({ onCameraChange }).props.onRegionChangeComplete();

  expect(onCameraChange).toHaveBeenCalledWith({ lat: 1, lng: 2, zoom: 9.5 });
});

test('a map that is ready without tiles, as with a refused key, does not count as loaded', () => {
  const onTilesLoaded = jest.fn();
  const map = renderMapView({ onTilesLoaded });

  fireEvent(map, 'mapReady');
  expect(onTilesLoaded).not.toHaveBeenCalled();
  fireEvent(map, 'mapLoaded');
  expect(onTilesLoaded).toHaveBeenCalled();
});

test('a marker moves by command on Android and by its prop on iOS', () => {
  render(createMarker());

  screen.rerender(createMarker({ lat: 45.28 }));

  const commandLats = commands.animateMarkerToCoordinate.mock.calls.map(([{ latitude }]) => latitude);
  expect([screen.getByTestId('Marker').props.coordinate.latitude, commandLats]).toEqual(
    Platform.select({ android: [45.27, [45.28]], ios: [45.28, []] }),
  );
});

test('a marker is rasterised only briefly after its appearance changes', () => {
  render(createMarker());
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByTestId('Marker').props.tracksViewChanges).toBe(false);

  screen.rerender(createMarker({ appearanceKey: '12 s' }));

  expect(screen.getByTestId('Marker').props.tracksViewChanges).toBe(true);
});
