import { getGeolocation, getPosition } from '../support/location-fixes.js';
import { ALL_VARIANTS, expect, test } from '../support/scene-fixtures.js';
import { holdSosButton, postAlert, pressSosButton } from '../support/sos-screen.js';
import { enableAudio } from '../support/talk-screen.js';

const PHONE_VARIANTS = ['light', 'dark', 'narrow'];
const NOTE = 'Came off at the roundabout, leg hurts';
const LOCATED = { permissions: ['microphone', 'geolocation'], geolocation: getGeolocation(0, 0) };

async function createTeam(api, plan = 'premium') {
  const { users, channels } = await api.createTeam({
    plan,
    channels: [{ name: 'South route' }],
    users: [
      { displayName: 'Maya Okafor' },
      { displayName: 'Sam Reyes', callsign: 'BIKE2' },
      { displayName: 'Maximiliana Featherstonehaugh-Cholmond', callsign: 'LONGHAUL2026' },
    ],
  });
  const [maya, sam, max] = users;
  return { maya, sam, max, channelKey: channels[0].id, talkPath: `/channels/${channels[0].id}` };
}

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).last();

test('sending', async ({ api, openApp, captureScreen, consoleErrors }) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED|ERR_FAILED|status of 403/);
  const { maya, sam, talkPath } = await createTeam(api);
  const page = await openApp({ user: sam, path: talkPath, ...LOCATED });
  await enableAudio(page);
  await captureScreen(page, 'button');

  await page.context().setOffline(true);
  await holdSosButton(page, 'SOS queued');
  await captureScreen(page, 'queued', PHONE_VARIANTS);
  await getButton(page, 'Add note').click();
  await page.getByLabel('Note', { exact: true }).fill(NOTE);
  await captureScreen(page, 'note', PHONE_VARIANTS);
  await getButton(page, 'Send note').click();

  await maya.patch(`/orgs/${maya.orgId}`, { plan: 'free' });
  await page.context().setOffline(false);
  await expect(page.getByRole('region', { name: 'SOS not sent' })).toBeVisible();
  await captureScreen(page, 'refused', PHONE_VARIANTS);
  await maya.patch(`/orgs/${maya.orgId}`, { plan: 'premium' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('SOS delivered')).toBeVisible();
  await captureScreen(page, 'delivered', ['light', 'dark', 'desktop']);

  const [alert] = (await maya.get('/me/sos-alerts')).items;
  await maya.post(`/orgs/${maya.orgId}/sos-alerts/${alert.id}/acknowledge`);
  await expect(page.getByText('Maya Okafor has seen your SOS')).toBeVisible();
  await captureScreen(page, 'acknowledged');
  await maya.post(`/orgs/${maya.orgId}/sos-alerts/${alert.id}/resolve`);
  await expect(page.getByText('SOS resolved')).toBeVisible();
  await captureScreen(page, 'resolved');
});

test('a session that ends before the alert is sent', async ({
  api,
  openApp,
  captureScreen,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED|status of 401|WebSocket/);
  const { sam, talkPath } = await createTeam(api);
  const page = await openApp({ user: sam, path: talkPath });
  await enableAudio(page);
  await page.context().setOffline(true);
  await holdSosButton(page, 'SOS queued');

  await sam.post('/auth/sign-out');
  await page.context().setOffline(false);

  await expect(page.getByText(/^You were signed out before your SOS/)).toBeVisible();
  await captureScreen(page, 'signed-out', ['light', 'narrow']);
});

test('ride mode and the hold', async ({ api, openApp, captureScreen }) => {
  const { sam, talkPath } = await createTeam(api);
  const page = await openApp({ user: sam, path: talkPath });
  await getButton(page, 'Ride mode').click();
  await expect(page.getByText('Exit')).toBeVisible();
  await captureScreen(page, 'ride', PHONE_VARIANTS);

  // The gesture's timer is stretched, so that the hold lasts for the screenshot.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs === 2000 ? 60_000 : delayMs);
  });
  await pressSosButton(page);
  await expect(page.getByText('Keep holding')).toBeVisible();
  await captureScreen(page, 'hold');
});

test('free plan', async ({ api, openApp, captureScreen }) => {
  const { sam, talkPath } = await createTeam(api, 'free');
  const page = await openApp({ user: sam, path: talkPath, ...LOCATED });
  await getButton(page, 'SOS, needs Premium').click();
  await expect(page.getByText('53.54360, 9.98050')).toBeVisible();
  await captureScreen(page, 'locked', PHONE_VARIANTS);
});

test('receiving', async ({ api, openApp, captureScreen }) => {
  const { maya, sam, max, channelKey } = await createTeam(api);
  await maya.post(`/orgs/${maya.orgId}/locations`, { fixes: [getPosition(0, 0)] });
  const page = await openApp({ user: maya, path: '/sos-history', ...LOCATED });
  await expect(page.getByText('No past alerts')).toBeVisible();
  await captureScreen(page, 'history-empty');
  await page.goto('/admin');
  await expect(page.getByText('SOS inbox · none open')).toBeVisible();

  const alert = await postAlert(sam, { channelKey, note: NOTE, ...getPosition(2400, 0), accuracyM: 9 });
  await expect(page.getByText('Sam Reyes needs help')).toBeVisible();
  await captureScreen(page, 'alert', ['light', 'dark', 'narrow', 'desktop']);
  await getButton(page, 'Minimise').click();
  await captureScreen(page, 'inbox', ALL_VARIANTS);
  await page.getByRole('button', { name: /^SOS from Sam/ }).click();
  await getButton(page, 'Acknowledge').click();
  await expect(getButton(page, 'Resolve')).toBeVisible();
  await captureScreen(page, 'alert-acknowledged', PHONE_VARIANTS);
  await getButton(page, 'Minimise').click();
  await captureScreen(page, 'inbox-acknowledged', ['light', 'dark', 'desktop-dark']);

  const longAlert = await postAlert(max, { channelKey, note: `${NOTE}. `.repeat(3) });
  await expect(page.getByText(/No position yet/)).toBeVisible();
  await captureScreen(page, 'alert-without-position', PHONE_VARIANTS);
  await maya.post(`${longAlert.path}/acknowledge`);
  await maya.post(`${longAlert.path}/resolve`);
  const cancelledAlert = await postAlert(sam, { channelKey });
  await sam.post(`${cancelledAlert.path}/cancel`);

  const memberPage = await openApp({ user: max });
  await memberPage.getByRole('button', { name: /^SOS from Sam/ }).click();
  await captureScreen(memberPage, 'alert-member');
  await getButton(memberPage, 'Show on map').click();
  await expect(memberPage.getByRole('button', { name: /^Sam Reyes, SOS/ })).toBeVisible();
  await captureScreen(memberPage, 'map');

  await maya.post(`${alert.path}/resolve`);
  await page.goto('/sos-history');
  await expect(page.getByText(/Cancelled by the sender/)).toBeVisible();
  await captureScreen(page, 'history', PHONE_VARIANTS);
});
