import { APP_URL } from '../support/app-browser.js';
import { expect, test } from '../support/fixtures.js';
import { getGeolocation } from '../support/location-fixes.js';
import { waitForPush } from '../support/pushes.js';
import { holdSosButton, postAlert, pressSosButton } from '../support/sos-screen.js';
import { enableAudio } from '../support/talk-screen.js';

async function createTeam(api) {
  const { users, channels } = await api.createTeam({
    plan: 'premium',
    users: [
      { displayName: 'Maya Okafor' },
      { displayName: 'Sam Reyes' },
      { displayName: 'Jo Novak', role: 'supervisor' },
    ],
  });
  return { users, channelKey: channels[0].id };
}

/** An installed app starts without a network, so the test serves the export's files while offline. */
async function serveAppOffline(context, webPort) {
  // Chromium does not count a fulfilled page as local, so it needs this permission to reach the API.
  await context.grantPermissions(['local-network-access']);
  await context.route(`${APP_URL}/**`, async (route) => {
    const url = route.request().url().replace(APP_URL, `http://127.0.0.1:${webPort}`);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
}

test('acceptance check 9: an offline SOS survives a restart and reaches the supervisors', async ({
  api,
  openApp,
  webServer,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const {
    users: [maya, sam, jo],
    channelKey,
  } = await createTeam(api);
  const geolocation = getGeolocation(0, 0);
  const supervisorPage = await openApp({ user: maya });
  const firstPage = await openApp({
    user: sam,
    path: `/channels/${channelKey}`,
    permissions: ['microphone', 'geolocation'],
    geolocation,
  });
  const context = firstPage.context();
  await enableAudio(firstPage);
  await context.setOffline(true);

  await holdSosButton(firstPage, 'SOS queued');
  await firstPage.close();
  await serveAppOffline(context, webServer.port);
  const page = await context.newPage();
  await page.goto('/');
  await expect(page.getByText('SOS queued')).toBeVisible();
  expect((await maya.get('/me/sos-alerts')).items).toEqual([]);
  const reconnectedAtMs = Date.now();
  await context.setOffline(false);

  await expect(page.getByText('SOS delivered')).toBeVisible();
  await expect(supervisorPage.getByText('Sam Reyes needs help')).toBeVisible();
  const { items } = await maya.get(`/orgs/${maya.orgId}/sos-alerts`);
  expect(items).toMatchObject([{ state: 'open', userId: sam.id, channelKey, lat: geolocation.latitude }]);
  expect(Date.parse(items[0].createdAt)).toBeLessThan(reconnectedAtMs);
  for (const supervisor of [maya, jo]) {
    expect((await waitForPush(supervisor, { type: 'sos', alertId: items[0].id })).priority).toBe('high');
  }

  await supervisorPage.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await expect(page.getByText('Maya Okafor has seen your SOS')).toBeVisible();
});

test('an early release sends nothing, and the keyboard sends after a confirmation', async ({
  api,
  openApp,
}) => {
  const {
    users: [maya, sam],
    channelKey,
  } = await createTeam(api);
  const page = await openApp({ user: sam, path: `/channels/${channelKey}` });

  await pressSosButton(page);
  await page.mouse.up();
  await expect(page.getByText(/^Nothing was sent/)).toBeVisible();
  expect((await maya.get('/me/sos-alerts')).items).toEqual([]);

  await page.getByRole('button', { name: 'SOS, hold for 2 seconds' }).press('Enter');
  await page.getByRole('button', { name: 'Send SOS' }).click();
  await expect(page.getByText('SOS delivered')).toBeVisible();
});

test("a supervisor's SOS audio pre-empts the holder of the sender's channel", async ({
  api,
  openApp,
  connectSocket,
}) => {
  const {
    users: [maya, sam],
    channelKey,
  } = await createTeam(api);
  const socket = await connectSocket(sam);
  await socket.joinChannel(channelKey);
  await postAlert(sam, { channelKey });
  const page = await openApp({ user: maya });
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await socket.startTransmission(channelKey);

  await page.getByRole('button', { name: 'Talk on Yard' }).hover();
  await page.mouse.down();

  await socket.waitForEvent({ type: 'floor.released', holderId: sam.id, preemptedByKind: 'sos' });
  await socket.waitForEvent({ type: 'audio', speakerId: maya.id });
});
