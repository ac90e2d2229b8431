import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { TILE_TIMEOUT_MS } from '~/hooks/use-map-tiles';

import { buildLocation, createFakeLocation } from '../fakes/location';
import { createFakeMap } from '../fakes/map';
import { USER_ID, buildMember, buildOrganisation } from '../helpers/fixtures';
import { SERVER_TIME, buildLatestFix } from '../helpers/location-fixtures';
import { layOutMap } from '../helpers/map';
import { renderApp } from '../helpers/render-app';

const LUIS_FIX = buildLatestFix();
const AMIR_FIX = buildLatestFix({ userId: 'u_amir', lat: 45.28, speedMps: 0 });

async function renderMap({ fixes = [LUIS_FIX, AMIR_FIX], ...options } = {}) {
  const context = await renderApp({
    url: '/map',
    members: [
      buildMember({ userId: USER_ID, displayName: 'Maya Okafor' }),
      buildMember(),
      buildMember({ userId: 'u_amir', displayName: 'Amir Khan' }),
    ],
    routes: {
      'GET /orgs/:orgId/locations': { items: fixes, serverTime: SERVER_TIME },
      'GET /orgs/:orgId/members/:userId/trail': { items: [buildLatestFix({ lat: 45.26 }), LUIS_FIX] },
      'POST /orgs/:orgId/locations': {},
    },
    ...options,
  });
  await layOutMap();
  return context;
}

const findMarker = (name) => screen.findByRole('button', { name });
const getMapView = () => screen.getByTestId('map-view', { includeHiddenElements: true });

test('one fix updates its marker and renders no other', async () => {
  const { adapters } = await renderMap();
  await findMarker('Amir Khan, now · Stopped');
  await act(async () => adapters.socket.current.accept());
  await act(() => jest.advanceTimersByTimeAsync(100));
  adapters.map.renderedLabels.length = 0;

  const fixes = [{ ...LUIS_FIX, lat: 45.2705, speedMps: 20 }];
  act(() => adapters.socket.current.receive({ type: 'loc', fixes, serverTime: SERVER_TIME }));

  await findMarker('Luis Bravo, now · 72 km/h');
  expect(adapters.map.renderedLabels).toEqual(['Luis Bravo, now · 72 km/h']);
});

test('a low-accuracy fix gets its accuracy circle', async () => {
  await renderMap({ fixes: [buildLatestFix({ accuracyM: 140 })] });

  expect((await screen.findByTestId('map-circle')).props.radiusM).toBe(140);
});

test("a marker opens the member's battery and trail, and Center moves the camera", async () => {
  const { adapters } = await renderMap();

  fireEvent.press(await findMarker(/^Luis Bravo/));
  await screen.findByText('1.1 km in 24 hours');
  fireEvent.press(screen.getByRole('button', { name: 'Center' }));

  expect(screen.getByText('78%')).toBeVisible();
  expect(screen.getByTestId('map-trail').props.positions).toHaveLength(2);
  expect(adapters.map.cameras.at(-1)).toMatchObject({ lng: expect.closeTo(13.71, 4), zoom: 16 });
});

describe('on a short screen', () => {
  const originalWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...originalWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: originalWindow }));

  test("the member's details stay collapsed until asked for", async () => {
    await renderMap({ url: '/map?userId=u_luis' });
    const detailsButton = await screen.findByRole('button', { name: 'Show details' });
    expect(screen.queryByText('78%')).toBeNull();

    fireEvent.press(detailsButton);

    expect(screen.getByText('78%')).toBeVisible();
  });
});

test("a member is not offered another member's trail", async () => {
  const { http } = await renderMap({
    url: '/map?userId=u_luis',
    organisation: buildOrganisation({ role: 'member' }),
  });

  await screen.findByText('78%');

  expect(http.getRequests('GET /orgs/:orgId/members/:userId/trail')).toEqual([]);
});

test('members in one spot can be chosen from their cluster', async () => {
  await renderMap({ fixes: [LUIS_FIX, { ...AMIR_FIX, lat: LUIS_FIX.lat }] });

  fireEvent.press(await findMarker('2 people here'));
  fireEvent.press(await findMarker('2 people here'));

  expect(await screen.findByText('Amir Khan')).toBeVisible();
});

test('without a key the list shows distance, bearing, speed and age', async () => {
  const location = createFakeLocation();
  location.lastKnownLocation = buildLocation(0, { latitude: 45.26 });

  await renderMap({ fixes: [LUIS_FIX], adapters: { location, map: createFakeMap({ isConfigured: false }) } });

  await screen.findByText('1.1 km');
  expect(screen.getByRole('button', { name: /Luis Bravo/ })).toHaveTextContent(
    /42 km\/h · just now.*1\.1 km.*north/,
  );
});

test('the list replaces a map whose tiles time out, until they arrive', async () => {
  const { adapters } = await renderMap();
  await findMarker(/^Luis Bravo,/);

  act(() => adapters.clock.advance(TILE_TIMEOUT_MS));
  await screen.findByText(/The map could not load/);
  act(() => getMapView().props.onTilesLoaded());

  expect(screen.queryByText(/The map could not load/)).toBeNull();
});

test('the list stays after a refused key, although tiles load', async () => {
  await renderMap();
  await findMarker(/^Luis Bravo,/);

  act(() => getMapView().props.onError());
  act(() => getMapView().props.onTilesLoaded());

  expect(await screen.findByText(/The map could not load/)).toBeVisible();
});

test('sharing starts only after the user has read who will see it', async () => {
  const { adapters } = await renderMap({
    adapters: { location: createFakeLocation({ access: 'undetermined' }) },
  });

  fireEvent.press(screen.getByRole('switch', { name: 'Share my location' }));
  await screen.findByText(/Everyone in Harbour Couriers sees where you are/);
  expect(adapters.location.updates).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Start sharing' }));

  await waitFor(() => expect(adapters.location.updates).not.toBeNull());
});

test.each([
  ['denied', /Location access is off/],
  ['servicesOff', /Location is turned off on this phone/],
  ['approximate', /only your rough area/],
  ['whileInUse', /Set location access to always/],
])('the banner for %s links to the settings', async (access, message) => {
  const location = createFakeLocation({ access });
  await renderMap({ settings: { sharingOn: true }, adapters: { location } });

  await screen.findByText(message);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(location.openSettings).toHaveBeenCalledWith(access);
});

test("the floor holder's marker says that they are talking", async () => {
  const { adapters } = await renderMap();
  await act(async () => adapters.socket.current.accept());

  const channels = [{ channelKey: 'ch_yard', onlineCount: 1, holderId: 'u_luis' }];
  act(() => adapters.socket.current.receive({ type: 'overview.channels', channels }));

  expect(await findMarker('Luis Bravo, Talking · 42 km/h')).toBeVisible();
});
