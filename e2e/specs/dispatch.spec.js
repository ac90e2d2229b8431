import { readRecording } from '../support/audio-recorder.js';
import { measureCorrelation, MIN_CAPTURE_CORRELATION } from '../support/correlation.js';
import { expect, test } from '../support/fixtures.js';
import { listPushes, waitForPush } from '../support/pushes.js';
import { enableAudio, pressPttButton, waitForPttLabel } from '../support/talk-screen.js';
import { VIEWPORTS } from '../support/viewports.js';

/** Four pages that animate without a GPU starve the audio threads. */
const RECORDING_DEVICE = { recordAudio: true, reducedMotion: 'reduce' };

test('acceptance check 7: Broadcast is locked with an explanation, until the plan changes', async ({
  api,
  openApp,
}) => {
  const { org, users } = await api.createTeam({
    plan: 'free',
    users: [{ displayName: 'Ann Owner' }, { displayName: 'Ben Supervisor', role: 'supervisor' }],
  });
  const page = await openApp({ user: users[1] });

  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Broadcast, needs Premium' }).click();

  await expect(page.getByText(/One announcement reaches every channel/)).toBeVisible();
  await expect(page.getByText(/The owner of your organisation can switch to Premium/)).toBeVisible();

  await users[0].patch(`/orgs/${org.id}`, { plan: 'premium' });
  await page.getByRole('button', { name: /^Broadcast Talk to every channel/ }).click();

  await waitForPttLabel(page, 'Hold to broadcast');
});

test('acceptance check 8: three channels hear a 5 s broadcast, and an offline member gets a push', async ({
  api,
  openApp,
}) => {
  test.slow();
  const { org, users, channels } = await api.createTeam({
    plan: 'premium',
    users: ['Ann Sender', 'Ben Offline', 'Cy North', 'Di South', 'Ed East'].map((displayName) => ({
      displayName,
    })),
    channels: [{ name: 'North' }, { name: 'South' }, { name: 'East' }],
  });
  const [sender, offlineMember, ...listeners] = users;
  const listenerPages = [];
  for (const [index, user] of listeners.entries()) {
    const page = await openApp({ user, path: `/channels/${channels[index].id}`, ...RECORDING_DEVICE });
    await enableAudio(page);
    listenerPages.push(page);
  }
  const senderPage = await openApp({ user: sender, path: '/admin', ...RECORDING_DEVICE });
  await senderPage.getByRole('button', { name: /^Broadcast/ }).click();
  await waitForPttLabel(senderPage, 'Hold to broadcast');

  await pressPttButton(senderPage);
  for (const page of listenerPages)
    await expect(page.getByText('Broadcast from Ann Sender').first()).toBeVisible();
  await expect(senderPage.getByText(/to 3 people · 0:(0[5-9]|[1-5]\d)/)).toBeVisible();
  await senderPage.mouse.up();

  await expect(senderPage.getByText('Delivered to 3 of 4')).toBeVisible();
  await expect(senderPage.getByText('Ben Offline')).toBeVisible();
  const push = await waitForPush(offlineMember, { type: 'broadcast.missed', orgId: org.id });
  expect(`${push.title} ${push.body}`).toMatch(/Ann Sender.*\d/);
  expect(await listPushes(listeners[0])).toEqual([]);
  const microphone = await readRecording(senderPage, 'microphone');
  const correlations = [];
  for (const page of listenerPages) {
    correlations.push(measureCorrelation((await readRecording(page, 'output')).samples, microphone.samples));
  }
  console.log({ correlations });
  expect(Math.min(...correlations)).toBeGreaterThan(MIN_CAPTURE_CORRELATION);
});

test('the console moves an offline member to a private channel, which they join at their next connect', async ({
  api,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 409/);
  const { users } = await api.createTeam({
    plan: 'premium',
    users: [{ displayName: 'Ann Dispatcher' }, { displayName: 'Ben Courier' }],
    channels: [{ name: 'Yard' }, { name: 'Shift leads', isPrivate: true }],
  });
  const consolePage = await openApp({ user: users[0], path: '/admin', viewport: VIEWPORTS.desktop });
  const sheet = consolePage.getByRole('dialog');

  await consolePage.getByRole('button', { name: 'Actions for Ben Courier' }).click();
  await sheet.getByRole('button', { name: 'Move to channel' }).click();
  await sheet.getByRole('button', { name: 'Shift leads' }).click();
  await sheet.getByRole('button', { name: 'Give access and move' }).click();
  await expect(consolePage.getByText(/moves to Shift leads when they next connect/)).toBeVisible();
  const memberPage = await openApp({ user: users[1] });

  await expect(memberPage.getByText('Ann Dispatcher moved you to Shift leads')).toBeVisible();
  await expect(consolePage.getByRole('button', { name: /^Shift leads, Private, 1 online/ })).toBeVisible();
});
