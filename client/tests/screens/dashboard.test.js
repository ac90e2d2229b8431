import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { dropConnection, createErrorHandler } from '../fakes/http';
import { replaceOrganisation } from '../helpers/dispatch-driver';
import { buildChannel, buildMember, buildOrganisation, CHANNEL_ID, USER_ID } from '../helpers/fixtures';
import { pressButton, typeInto } from '../helpers/interactions';
import { buildLatestFix, SERVER_TIME } from '../helpers/location-fixtures';
import { layOutMap } from '../helpers/map';
import { renderApp } from '../helpers/render-app';
import { renderOnChannel } from '../helpers/talk-driver';

// The library's own mock lacks this hook. Without a scroll component, FlashList uses its default.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => undefined,
}));

const MOVE_ROUTE = 'POST /orgs/:orgId/members/:userId/move';
const GRANT_ROUTE = 'PUT /channels/:channelId/members/:userId';
const STALE_TIME = new Date(Date.parse(SERVER_TIME) - 6 * 60_000).toISOString();
const PHONE_WINDOW = Dimensions.get('window');

afterEach(() => Dimensions.set({ window: PHONE_WINDOW }));

async function renderDashboard({ routes, ...options } = {}) {
  const driver = await renderOnChannel({
    url: '/dashboard',
    members: [
      buildMember({ userId: 'u_amir', displayName: 'Amir Khan', callsign: 'VAN3' }),
      buildMember(),
      buildMember({ userId: USER_ID, displayName: 'Maya Okafor', callsign: null }),
    ],
    channels: [buildChannel(), buildChannel({ id: 'ch_leads', name: 'Shift leads', isPrivate: true })],
    routes: {
      'GET /orgs/:orgId/locations': {
        serverTime: SERVER_TIME,
        items: [
          buildLatestFix({ userId: 'u_amir', lat: 45.28, speedMps: 0, batteryLevel: 0.92 }),
          buildLatestFix({ recordedAt: STALE_TIME, batteryLevel: 0.5 }),
        ],
      },
      'GET /orgs/:orgId/members/:userId/trail': { items: [] },
      [MOVE_ROUTE]: {},
      ...routes,
    },
    ...options,
  });
  await layOutMap();
  const members = [
    { userId: 'u_amir', channelKey: CHANNEL_ID },
    { userId: 'u_luis', channelKey: 'ch_other' },
  ];
  await driver.receiveEvent({ type: 'overview.members', members });
  await screen.findByRole('button', { name: /^Amir Khan, .*Battery/ });
  return driver;
}

const getRowNames = () =>
  screen
    .getAllByTestId('roster-row')
    .map((row) => within(row).getByText(/^(Amir|Luis|Maya) /).props.children);

async function chooseMoveDestination(channelName) {
  await pressButton('Actions for Amir Khan');
  await pressButton(/^Move to channel/);
  await pressButton(channelName);
}

test('a stale member comes first, with the age of the fix and the battery', async () => {
  await renderDashboard();

  expect(getRowNames()).toEqual(['Luis Bravo', 'Amir Khan', 'Maya Okafor']);
  expect(
    screen.getByRole('button', { name: 'Luis Bravo, Stale · 6 min ago, Battery 50%' }),
  ).toBeOnTheScreen();
});

test('the search finds a callsign as people type it', async () => {
  await renderDashboard();

  await typeInto('Name or callsign', ' van3 ');

  expect(getRowNames()).toEqual(['Amir Khan']);
});

test('the channel filter applies to the list and the map', async () => {
  const { pressControl } = await renderDashboard();

  await pressButton('Filter by channel: All channels');
  await pressControl('Yard', 'radio');

  expect(getRowNames()).toEqual(['Amir Khan']);
  expect(screen.queryByRole('button', { name: /^Luis Bravo/ })).toBeNull();
});

test('the speaker is marked in the list and on the map', async () => {
  const { receiveEvent } = await renderDashboard();

  const channels = [{ channelKey: CHANNEL_ID, onlineCount: 2, holderId: 'u_amir' }];
  await receiveEvent({ type: 'overview.channels', channels });

  expect(screen.getByText('Talking on Yard')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Amir Khan, Talking · Stopped' })).toBeOnTheScreen();
});

test('PTT works without leaving the dashboard', async () => {
  const { startTransmission, runtime } = await renderDashboard();

  await startTransmission();

  expect(runtime.radio.getSnapshot().transmit).toMatchObject({
    phase: 'transmitting',
    channelKey: CHANNEL_ID,
  });
});

test("a row's microphone starts an admin call", async () => {
  const route = 'POST /orgs/:orgId/direct-sessions';
  const { http } = await renderDashboard({ routes: { [route]: createErrorHandler(409, 'callee_busy') } });

  await pressButton(/Admin call.*Amir Khan/);

  expect(http.getRequests(route)).toMatchObject([{ body: { userId: 'u_amir', kind: 'adminCall' } }]);
});

test('a move to a private channel grants access only after the supervisor agrees', async () => {
  const { http } = await renderDashboard({
    routes: { [MOVE_ROUTE]: createErrorHandler(409, 'channel_access_required') },
  });
  await chooseMoveDestination('Shift leads');
  await screen.findByText('Give access to Shift leads?');
  expect(http.getRequests(GRANT_ROUTE)).toEqual([]);
  http.setRoutes({ [GRANT_ROUTE]: {}, [MOVE_ROUTE]: {} });

  await pressButton('Give access and move');

  expect(await screen.findByText('Amir Khan is moving to Shift leads')).toBeOnTheScreen();
  expect(http.getRequests(GRANT_ROUTE)).toMatchObject([
    { params: { channelId: 'ch_leads', userId: 'u_amir' } },
  ]);
});

test('a failed move says why and keeps the sheet open', async () => {
  await renderDashboard({ routes: { [MOVE_ROUTE]: dropConnection } });

  await chooseMoveDestination('Shift leads');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Move Amir Khan')).toBeOnTheScreen();
});

test('a downgrade replaces the dashboard with its explanation', async () => {
  const driver = await renderDashboard();

  await replaceOrganisation(driver, buildOrganisation({ plan: 'free' }));

  expect(await screen.findByText('The dashboard needs Premium')).toBeOnTheScreen();
  expect(screen.queryByTestId('roster-row')).toBeNull();
});

test.each([
  ['Admin call', /^An admin call rings one member/],
  ['Move to channel', /^Switch a member to another channel/],
])("on the free plan a member's page shows %s locked", async (feature, explanation) => {
  await renderApp({ url: '/members/u_luis', organisation: buildOrganisation({ plan: 'free' }) });

  await pressButton(`${feature}, needs Premium`);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('from 1200 wide the Admin tab is the console, whose list selects a channel in place', async () => {
  Dimensions.set({ window: { ...PHONE_WINDOW, width: 1200, height: 850 } });
  const { runtime } = await renderDashboard({ url: '/admin' });

  await pressButton(/^Shift leads, Private/);

  expect(runtime.radio.getSnapshot().selectedChannelKey).toBe('ch_leads');
  expect(screen.getByRole('heading', { name: 'Dispatch' })).toBeOnTheScreen();
  expect(screen.queryByTestId('talk-bar')).toBeNull();
});
