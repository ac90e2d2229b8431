import { getGeolocation, uploadFixes } from '../support/location-fixes.js';
import { ALL_VARIANTS, expect, test } from '../support/scene-fixtures.js';
import { VIEWPORTS } from '../support/viewports.js';

const SHARING_DEVICE = {
  path: '/map',
  locale: 'en-IE',
  permissions: ['microphone', 'geolocation'],
  geolocation: getGeolocation(-450, -800),
  settings: { sharingOn: true },
};

async function createCouriers(api) {
  const { users, channels } = await api.createTeam({
    plan: 'premium',
    users: [
      { displayName: 'Maya Okafor', callsign: 'BASE' },
      { displayName: 'Luis Bravo', callsign: 'VAN7' },
      { displayName: 'Amir Khan', callsign: 'VAN3' },
      { displayName: 'Jo Novak', callsign: 'BIKE5' },
      { displayName: 'Tara Wu' },
      { displayName: 'Sam Reyes' },
      { displayName: 'Maximiliana Wolfeschlegelstein-Hausen' },
      { displayName: 'Nina Berg' },
    ],
  });
  const [maya, luis, amir, jo, tara, sam, maximiliana] = users;
  await Promise.all([
    uploadFixes(luis, [
      { eastM: -600, northM: -420, ageS: 90 },
      { eastM: -180, northM: -320, ageS: 60 },
      { eastM: -300, northM: 120, ageS: 30 },
      { eastM: 300, northM: 240, speedMps: 11.7, headingDeg: 50, batteryLevel: 0.78 },
    ]),
    uploadFixes(amir, [{ eastM: -400, northM: 900, ageS: 12, speedMps: 0, batteryLevel: 0.92 }]),
    uploadFixes(jo, [{ eastM: 450, northM: -450, ageS: 370, batteryLevel: 0.04 }]),
    uploadFixes(tara, [{ eastM: 500, northM: 1100, speedMps: 5 }]),
    uploadFixes(sam, [{ eastM: 520, northM: 1120, speedMps: 5 }]),
    uploadFixes(maximiliana, [{ eastM: 250, northM: -1200, accuracyM: 260 }]),
  ]);
  return { maya, luis, yard: channels[0] };
}

test('team on the map', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { maya, luis, yard } = await createCouriers(api);
  const socket = await connectSocket(luis);
  await socket.joinChannel(yard.id);
  const settings = { sharingOn: true, selectedChannelIds: { [maya.orgId]: yard.id } };
  const page = await openApp({ user: maya, ...SHARING_DEVICE, settings });
  await expect(page.getByRole('button', { name: /^Maya Okafor/ })).toBeVisible();
  await page.getByRole('button', { name: 'Show everyone' }).click();
  await captureScreen(page, 'team', ['light', 'dark', 'desktop', 'desktop-dark']);

  const stopTransmission = await socket.startTransmission(yard.id);
  await expect(page.getByRole('button', { name: /^Luis Bravo, Talking/ })).toBeVisible();
  await captureScreen(page, 'speaker');
  await stopTransmission();

  await page.getByRole('button', { name: /^Luis Bravo,/ }).click();
  await page.getByText('Show trail').click();
  await captureScreen(page, 'member-sheet', ALL_VARIANTS);

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await expect(page.getByText('Nina Berg')).toBeAttached();
  await captureScreen(page, 'list', ALL_VARIANTS);
});

// A resize keeps the camera, so the group is fitted at the size that is captured.
test('team on a narrow screen', async ({ api, openApp, captureScreen }) => {
  const { maya, yard } = await createCouriers(api);
  const settings = { sharingOn: true, selectedChannelIds: { [maya.orgId]: yard.id } };
  const page = await openApp({ user: maya, ...SHARING_DEVICE, settings, viewport: VIEWPORTS.narrow });
  await page.getByRole('button', { name: 'Show everyone' }).click();
  await captureScreen(page, 'team', ['narrow']);
});

test('member sheet on a short screen', async ({ api, openApp, captureScreen }) => {
  const { maya, yard } = await createCouriers(api);
  const settings = { sharingOn: true, selectedChannelIds: { [maya.orgId]: yard.id } };
  const page = await openApp({ user: maya, ...SHARING_DEVICE, settings, viewport: VIEWPORTS.narrow });
  await page.getByRole('button', { name: 'Show as a list' }).click();
  await page.getByRole('button', { name: /Luis Bravo/ }).click();
  await page.getByRole('button', { name: 'Center' }).click();
  await captureScreen(page, 'short-sheet', ['narrow']);

  await page.getByRole('button', { name: 'Show details' }).click();
  await captureScreen(page, 'short-sheet-details', ['narrow']);

  await page.getByText('Show trail').click();
  await captureScreen(page, 'short-sheet-trail', ['narrow']);
});

test('no tiles', async ({ api, openApp, captureScreen }) => {
  const { maya } = await createCouriers(api);
  const page = await openApp({ user: maya, ...SHARING_DEVICE, path: '/map?tiles=refused' });
  await expect(page.getByText('You', { exact: true })).toBeVisible();
  await captureScreen(page, 'no-tiles', ALL_VARIANTS);

  await page.getByRole('button', { name: /Luis Bravo/ }).click();
  await captureScreen(page, 'no-tiles-sheet', ['light', 'dark', 'narrow']);
});

test('first use', async ({ api, openApp, captureScreen }) => {
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0], ...SHARING_DEVICE, settings: {} });
  await expect(page.getByText(/Nobody is sharing yet/)).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: 'Show as a list' }).click();
  await captureScreen(page, 'empty-list');

  await page.getByRole('switch', { name: 'Share my location' }).click();
  await expect(page.getByText('Share your location?')).toBeVisible();
  await captureScreen(page, 'consent', ['light', 'dark', 'narrow']);
});

test('permission denied and positions unavailable', async ({
  api,
  openApp,
  captureScreen,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 400/);
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0], settings: { sharingOn: true } });
  await page.route('**/locations', (route) => route.fulfill({ status: 400, json: { code: 'bad_request' } }));
  await page.goto('/map');
  await expect(page.getByText(/Could not load your team/)).toBeVisible();
  await captureScreen(page, 'denied-and-error', ['light', 'dark', 'narrow']);
});
