import { expect, test } from '../support/fixtures.js';
import { postAlert } from '../support/sos-screen.js';
import { enableAudio, pressPttButton, waitForPttLabel } from '../support/talk-screen.js';
import { VIEWPORTS } from '../support/viewports.js';

async function openDesktop({ api, openApp }, { getPath = () => '/', settings, ...options } = {}) {
  const { org, users, channels } = await api.createTeam({
    plan: 'premium',
    users: [{ displayName: 'Maya Okafor' }, { displayName: 'Luis Bravo' }],
    channels: [{ name: 'Yard' }, { name: 'North route' }],
  });
  const page = await openApp({
    user: users[0],
    path: getPath(channels),
    viewport: VIEWPORTS.desktop,
    settings: { selectedChannelIds: { [org.id]: channels[0].id }, ...settings },
    ...options,
  });
  return { page, users, channels };
}

test('a channel link mounts one talk pane and survives reload and Back', async ({ api, openApp }) => {
  const { page } = await openDesktop(
    { api, openApp },
    { getPath: (channels) => `/channels/${channels[1].id}` },
  );
  const heading = page.getByRole('heading', { name: 'North route' });
  await expect(heading).toBeVisible();
  await expect(page.getByTestId('talk-status')).toHaveCount(1);

  await page.reload();
  await page.getByRole('button', { name: 'Channel settings' }).click();
  await expect(page).toHaveURL(/channel-settings/);
  await page.goBack();

  await expect(page).toHaveURL(/\/channels\//);
  await expect(heading).toBeVisible();
});

test('Back and Forward move between tabs', async ({ api, openApp }) => {
  const { page } = await openDesktop({ api, openApp });
  await page.getByRole('tab', { name: 'Direct' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page).toHaveURL(/\/settings$/);

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Direct', exact: true })).toBeVisible();
  await page.goForward();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a dialog traps the focus, closes on Escape and returns the focus', async ({ api, openApp }) => {
  const { page } = await openDesktop({ api, openApp }, { getPath: () => '/settings' });
  const opener = page.getByRole('button', { name: /Theme/ });
  await opener.press('Enter');
  const focusedControl = page.getByRole('dialog').locator(':focus');

  for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
    await expect(focusedControl).toHaveCount(1);
    await page.keyboard.press(key);
  }
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(opener).toBeFocused();
});

test('the tab title names the speaker', async ({ api, openApp, connectSocket }) => {
  const { page, users, channels } = await openDesktop({ api, openApp });
  await enableAudio(page);
  await expect(page).toHaveTitle('Yard · Push Talk Walkie');
  const socket = await connectSocket(users[1]);
  await socket.joinChannel(channels[0].id);

  await socket.startTransmission(channels[0].id);

  await expect(page).toHaveTitle('Luis Bravo is talking · Push Talk Walkie');
});

test('the tab title counts open alerts', async ({ api, openApp }) => {
  const { page, users } = await openDesktop({ api, openApp });
  await enableAudio(page);

  await postAlert(users[1]);

  await expect(page).toHaveTitle('1 SOS · Yard · Push Talk Walkie');
});

test('talking opens the chosen microphone', async ({ api, openApp }) => {
  const { page } = await openDesktop({ api, openApp }, { getPath: () => '/settings' });
  await page.evaluate(() => {
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      window.openedMicrophoneName = stream.getAudioTracks()[0].label;
      return stream;
    };
  });
  await page.getByRole('button', { name: /Microphone Automatic/ }).click();
  await page.getByRole('radio', { name: 'Fake Audio Input 2' }).click();
  await enableAudio(page);

  await pressPttButton(page);

  await waitForPttLabel(page, 'Release to listen');
  expect(await page.evaluate(() => window.openedMicrophoneName)).toBe('Fake Audio Input 2');
});

test('talking falls back to the default when the chosen microphone is gone', async ({ api, openApp }) => {
  const { page } = await openDesktop({ api, openApp }, { settings: { microphoneId: 'unplugged' } });
  await enableAudio(page);

  await pressPttButton(page);

  await waitForPttLabel(page, 'Release to listen');
});

test('notifications are requested only after their reason was accepted', async ({ api, openApp }) => {
  const { page } = await openDesktop({ api, openApp });
  await page.addInitScript(() => {
    window.requestCount = 0;
    window.Notification = {
      permission: 'default',
      requestPermission: async () => (window.requestCount += 1),
    };
  });
  await page.reload();
  const button = page.getByRole('button', { name: 'Notify me' });
  await expect(button).toBeVisible();
  expect(await page.evaluate(() => window.requestCount)).toBe(0);

  await button.click();

  await expect(button).toBeHidden();
  expect(await page.evaluate(() => window.requestCount)).toBe(1);
});

test('choosing Arabic downloads it, mirrors the page and reaches the server', async ({ api, openApp }) => {
  const { page, users } = await openDesktop({ api, openApp }, { getPath: () => '/settings' });
  await page.getByRole('button', { name: /Language/ }).click();
  const catalogRequest = page.waitForRequest((request) => request.resourceType() === 'script');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await catalogRequest;
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  expect((await page.getByRole('navigation').boundingBox()).x).toBeGreaterThan(VIEWPORTS.desktop.width / 2);
  await expect.poll(async () => (await users[0].get('/me')).language).toBe('ar');
});
