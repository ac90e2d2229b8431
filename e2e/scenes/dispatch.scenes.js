import { uploadFixes } from '../support/location-fixes.js';
import { ALL_VARIANTS, expect, test as base } from '../support/scene-fixtures.js';
import { postAlert } from '../support/sos-screen.js';
import { enableAudio, pressPttButton, waitForPttLabel } from '../support/talk-screen.js';
import { VIEWPORTS } from '../support/viewports.js';

const DESKTOP_VARIANTS = ['desktop', 'desktop-dark'];
const PHONE_VARIANTS = ['light', 'dark', 'narrow'];
const REPORTED_DURATION_TEXT = /people · 0:(?!0[01])/;
const REPORTED_BROADCAST_MS = 1500;

const test = base.extend({
  team: async ({ api }, use) => {
    const { users, channels } = await api.createTeam({
      plan: 'premium',
      users: [
        { displayName: 'Maya Okafor', callsign: 'BASE' },
        { displayName: 'Luis Bravo', callsign: 'VAN7' },
        { displayName: 'Amir Khan', callsign: 'VAN3' },
        { displayName: 'Jo Novak', callsign: 'BIKE5' },
        { displayName: 'Tara Wu' },
        { displayName: 'Sam Reyes', callsign: 'BIKE2' },
        { displayName: 'Maximiliana Wolfeschlegelstein-Hausen' },
      ],
      channels: [
        { name: 'Yard' },
        { name: 'North route', isDispatch: true },
        { name: 'South route', isDispatch: true },
        { name: 'Shift leads', isPrivate: true },
        { name: 'Workshop' },
      ],
    });
    const [maya, luis, amir, jo, tara, sam] = users;
    const [yard, north, south] = channels;
    await Promise.all([
      uploadFixes(luis, [
        { eastM: -600, northM: -420, ageS: 90 },
        { eastM: -180, northM: -320, ageS: 60 },
        { eastM: -300, northM: 120, ageS: 30 },
        { eastM: 300, northM: 240, speedMps: 11.7, headingDeg: 50, batteryLevel: 0.78 },
      ]),
      uploadFixes(amir, [{ eastM: -600, northM: 900, ageS: 12, speedMps: 0, batteryLevel: 0.92 }]),
      uploadFixes(jo, [{ eastM: 650, northM: -350, ageS: 370, batteryLevel: 0.04 }]),
      uploadFixes(tara, [{ eastM: 700, northM: 800, speedMps: 5, batteryLevel: 0.66 }]),
      uploadFixes(sam, [{ eastM: -300, northM: -900, speedMps: 0, batteryLevel: 0.41 }]),
    ]);
    await use({ maya, luis, amir, jo, tara, sam, yard, north, south });
  },
  /** Opens the app on Yard, scanning both routes. */
  openOnYard: ({ openApp, team: { yard, north, south } }, use) =>
    use(async (user, path, options) => {
      const settings = {
        selectedChannelIds: { [user.orgId]: yard.id },
        scanChannelIds: [north.id, south.id],
      };
      const page = await openApp({ user, path, settings, locale: 'en-IE', ...options });
      await enableAudio(page);
      return page;
    }),
  joinChannel: ({ connectSocket }, use) =>
    use(async (user, channel) => {
      const socket = await connectSocket(user);
      await socket.joinChannel(channel.id);
      return socket;
    }),
});

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

test('console', async ({ team, openOnYard, joinChannel, captureScreen }) => {
  const { maya, luis, amir, tara, sam, yard, north, south } = team;
  const speaker = await joinChannel(luis, yard);
  await Promise.all([joinChannel(amir, north), joinChannel(tara, north), joinChannel(sam, south)]);
  const page = await openOnYard(maya, '/admin', { viewport: VIEWPORTS.desktop });
  const alert = await postAlert(sam, { note: 'Came off at the roundabout, leg hurts', channelKey: south.id });
  await clickButton(page, 'Minimise');
  const stopTransmission = await speaker.startTransmission(yard.id);
  await expect(page.getByText('Talking on Yard')).toBeVisible();
  await captureScreen(page, 'console', DESKTOP_VARIANTS);
  await stopTransmission();
  await page.goto('/dashboard');
  await clickButton(page, 'Minimise');
  await captureScreen(page, 'dashboard-sos');
  await maya.post(`${alert.path}/acknowledge`);
  await maya.post(`${alert.path}/resolve`);
  await page.goto('/admin');

  await clickButton(page, /^Luis Bravo, 42 km\/h/);
  await expect(page.getByText('Show trail')).toBeVisible();
  await captureScreen(page, 'console-member', ['desktop-dark']);

  await clickButton(page, /^Broadcast$/);
  await waitForPttLabel(page, 'Hold to broadcast');
  await page.keyboard.down('Space');
  await expect(page.getByText(REPORTED_DURATION_TEXT)).toBeVisible();
  await page.keyboard.up('Space');
  await expect(page.getByText('Delivered to 4 of 6')).toBeVisible();
  await captureScreen(page, 'console-broadcast', ['desktop']);
});

test('phone dashboard', async ({ team, openOnYard, joinChannel, captureScreen, consoleErrors }) => {
  consoleErrors.allow(/status of 409/);
  const { maya, luis, amir, yard, north } = team;
  await Promise.all([joinChannel(luis, yard), joinChannel(amir, north)]);
  const page = await openOnYard(maya, '/admin');
  await captureScreen(page, 'hub');

  await clickButton(page, /^Dashboard/);
  await expect(page.getByRole('button', { name: /^Jo Novak, Stale/ })).toBeVisible();
  await captureScreen(page, 'dashboard', PHONE_VARIANTS);
  await clickButton(page, /^Members · 7/);
  await expect(page.getByRole('button', { name: 'Actions for Tara Wu' })).toBeInViewport();
  await captureScreen(page, 'dashboard-list');
  await page.getByRole('searchbox').fill('zed');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await captureScreen(page, 'dashboard-no-match');
  await page.getByRole('searchbox').fill('van7');

  await clickButton(page, 'Actions for Luis Bravo');
  await captureScreen(page, 'member-menu');
  await clickButton(page, /^Move to channel/);
  await captureScreen(page, 'move');
  await clickButton(page, 'Shift leads');
  await expect(page.getByText('Give access to Shift leads?')).toBeVisible();
  await captureScreen(page, 'move-grant-access');
  await page.keyboard.press('Escape');

  await clickButton(page, /^Luis Bravo, 42 km\/h/);
  await expect(page.getByText('Show trail')).toBeVisible();
  await captureScreen(page, 'dashboard-member', PHONE_VARIANTS);
  await clickButton(page, 'Close');
  await page.getByRole('searchbox').clear();
  await clickButton(page, /^Filter by channel/);
  await captureScreen(page, 'filter');
  await page.getByRole('radio', { name: 'Workshop' }).click();
  await expect(page.getByText('Members · 0')).toBeVisible();
  await captureScreen(page, 'dashboard-empty-channel');
});

test('sending a broadcast', async ({ team, openOnYard, joinChannel, captureScreen }) => {
  const { maya, luis, amir, yard, north } = team;
  await Promise.all([joinChannel(luis, yard), joinChannel(amir, north)]);
  const page = await openOnYard(maya, '/admin');
  await clickButton(page, /^Broadcast/);
  await captureScreen(page, 'broadcast');
  await pressPttButton(page);
  await expect(page.getByText(REPORTED_DURATION_TEXT)).toBeVisible();
  await captureScreen(page, 'broadcast-live');
  await page.mouse.up();
  await expect(page.getByText('Delivered to 2 of 6')).toBeVisible();
  await captureScreen(page, 'broadcast-report', PHONE_VARIANTS);
});

test('receiving a broadcast', async ({
  team,
  openOnYard,
  connectSocket,
  captureScreen,
  advanceServerClock,
}) => {
  const { maya, luis, amir, yard, north } = team;
  const sender = await connectSocket(maya);
  const page = await openOnYard(luis, `/channels/${yard.id}`);
  await pressPttButton(page);
  await waitForPttLabel(page, 'Release to listen');
  const stopBroadcast = await sender.startTransmission('broadcast');
  await expect(page.getByText(/It cut you off/)).toBeVisible();
  await page.mouse.up();
  await captureScreen(page, 'preempted', [...PHONE_VARIANTS, 'desktop']);
  await advanceServerClock(REPORTED_BROADCAST_MS);
  await stopBroadcast();
  await sender.waitForEvent({ type: 'broadcast.report' });

  const latePage = await openOnYard(amir, '/');
  await expect(latePage.getByText('You missed a broadcast')).toBeVisible();
  await maya.post(`/orgs/${maya.orgId}/members/${amir.id}/move`, { channelId: north.id });
  await expect(latePage.getByText('Maya Okafor moved you to North route')).toBeVisible();
  await captureScreen(latePage, 'moved');
  await expect(latePage.getByText(/moved you/)).toBeHidden();
  await captureScreen(latePage, 'missed-broadcast', PHONE_VARIANTS);
});

test('scan', async ({ team, openOnYard, joinChannel, captureScreen }) => {
  const { luis, amir, jo, yard, north, south } = team;
  const [first, second] = await Promise.all([joinChannel(amir, north), joinChannel(jo, south)]);
  const page = await openOnYard(luis, `/channels/${yard.id}`);
  const stopFirst = await first.startTransmission(north.id);
  const stopSecond = await second.startTransmission(south.id);
  await expect(page.getByText('Amir Khan on North route').last()).toBeVisible();
  await captureScreen(page, 'scan-hearing', PHONE_VARIANTS);
  await stopSecond();
  await stopFirst();
  await expect(page.getByRole('button', { name: 'Reply to North route' }).last()).toBeVisible();
  await captureScreen(page, 'scan-reply', ['dark']);

  await clickButton(page, 'Scan · 2, 1 missed');
  await captureScreen(page, 'scan-picker');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Play what you missed on South route' })).toBeVisible();
  await captureScreen(page, 'scan-channels', PHONE_VARIANTS);
});

test('free plan', async ({ team: { maya, luis, yard }, openOnYard, captureScreen }) => {
  await maya.patch(`/orgs/${maya.orgId}`, { plan: 'free' });
  const page = await openOnYard(maya, '/admin');
  await captureScreen(page, 'locked-hub', ALL_VARIANTS);
  await clickButton(page, 'Broadcast, needs Premium');
  await captureScreen(page, 'locked-broadcast');
  await page.goto('/dashboard');
  await expect(page.getByText('The dashboard needs Premium')).toBeVisible();
  await captureScreen(page, 'locked-dashboard');
  await page.goto(`/members/${luis.id}`);
  await expect(page.getByRole('button', { name: 'Admin call, needs Premium' })).toBeVisible();
  await captureScreen(page, 'locked-member');
  await page.goto(`/channels/${yard.id}`);
  await expect(page.getByRole('button', { name: 'Scan, needs Premium' })).toBeVisible();
  await captureScreen(page, 'locked-scan');
});
