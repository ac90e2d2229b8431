import { ALL_VARIANTS, FORM_VARIANTS, expect, test } from '../support/scene-fixtures.js';
import { enableTalkBarAudio } from '../support/talk-screen.js';

const COURIERS = {
  plan: 'premium',
  users: [
    { displayName: 'Maya Okafor', callsign: 'BASE' },
    { displayName: 'Luis Bravo', callsign: 'VAN7' },
    { displayName: 'Tara Wu', callsign: 'VAN1', role: 'supervisor' },
    { displayName: 'Maximiliane von Hohenberg-Schwarzenfels', callsign: 'CARGOBIKE012' },
  ],
  channels: [
    { name: 'Yard' },
    { name: 'North route', isDispatch: true },
    { name: 'Shift leads', isPrivate: true },
    { name: 'Workshop and spare parts store' },
  ],
};

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('first organisation', async ({ api, openApp, captureScreen }) => {
  const page = await openApp({ user: await api.createUser({ displayName: 'Nina Berg' }) });
  await expect(page.getByText('Find your team')).toBeVisible();
  await captureScreen(page, 'organisations-empty');

  await clickButton(page, 'Create an organisation');
  await page.getByLabel('Organisation name').fill('Sunday Riders');
  await captureScreen(page, 'new-organisation', FORM_VARIANTS);

  await clickButton(page, /^Create$/);
  await expect(page.getByText('No channels yet')).toBeVisible();
  await captureScreen(page, 'channels-empty');

  await clickButton(page, 'Create a channel');
  await page.getByLabel('Channel name').fill('Ride');
  await captureScreen(page, 'new-channel', FORM_VARIANTS);

  await clickButton(page, 'Create channel');
  await expect(page.getByText("It's only you so far")).toBeVisible();
  await captureScreen(page, 'channels-sole-member', ['light', 'dark', 'narrow', 'desktop']);

  await clickButton(page, /^Ride,/);
  await expect(page.getByRole('button', { name: 'Ride mode' })).toBeVisible();
  await captureScreen(page, 'talk-sole-member');

  await clickButton(page, /^Scan/);
  await expect(page.getByRole('button', { name: 'Change plan' })).toBeVisible();
  await captureScreen(page, 'locked-for-owner');
});

test('channels', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { org, users, channels } = await api.createTeam(COURIERS);
  const [yard, northRoute, shiftLeads] = channels;
  const settings = { selectedChannelIds: { [org.id]: yard.id }, scanChannelIds: [northRoute.id] };
  const page = await openApp({ user: users[0], settings });
  await enableTalkBarAudio(page);
  const socket = await connectSocket(users[1]);
  await socket.joinChannel(yard.id);
  const stopTransmission = await socket.startTransmission(yard.id);
  await expect(page.getByRole('button', { name: /^Yard, .*is talking/ })).toBeVisible();
  await captureScreen(page, 'channels', ALL_VARIANTS);
  await stopTransmission();

  await page.goto(`/channel-settings/${shiftLeads.id}`);
  await page.getByRole('switch', { name: 'Luis Bravo' }).click();
  await captureScreen(page, 'channel-settings', ['light', 'dark', 'narrow']);

  await clickButton(page, 'Delete channel');
  await captureScreen(page, 'delete-channel');
});

test('members', async ({ api, openApp, captureScreen }) => {
  const { users } = await api.createTeam(COURIERS);
  const page = await openApp({ user: users[0], path: '/admin' });
  await expect(page.getByText('Manage channels')).toBeVisible();
  await captureScreen(page, 'admin', ALL_VARIANTS);

  await clickButton(page, /Manage channels/);
  await captureScreen(page, 'manage-channels');

  await clickButton(page, 'Back');
  await clickButton(page, /Members/);
  await captureScreen(page, 'members', ['light', 'dark', 'narrow', 'desktop']);

  await clickButton(page, /Luis Bravo/);
  await expect(page.getByRole('switch', { name: 'Shift leads' })).toBeEnabled();
  await captureScreen(page, 'member');

  await clickButton(page, 'Remove from organisation');
  await captureScreen(page, 'remove-member');
});

test('invites', async ({ api, openApp, captureScreen }) => {
  const { org, users } = await api.createTeam({ users: [COURIERS.users[0]] });
  const { code } = await users[0].post('/invites', {
    orgId: org.id,
    role: 'supervisor',
    email: 'jo@example.com',
  });
  const page = await openApp({ user: users[0], path: '/invites/new' });
  await expect(page.getByLabel('Number of people')).toBeVisible();
  await captureScreen(page, 'new-invite', FORM_VARIANTS);

  await clickButton(page, 'Create invite');
  await expect(page.getByText('Copy link')).toBeVisible();
  await captureScreen(page, 'invite', ['light', 'dark', 'narrow']);

  await clickButton(page, 'Copy link');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'invite-toast');

  await page.goto('/invites');
  await expect(page.getByText('jo@example.com')).toBeVisible();
  await captureScreen(page, 'invites');

  const guestPage = await openApp({
    user: await api.createUser({ displayName: 'Jo Novak' }),
    path: `/invite/${code}`,
  });
  await expect(guestPage.getByText('Join Harbour Couriers?')).toBeVisible();
  await captureScreen(guestPage, 'invite-link');
});

test('organisation', async ({ api, openApp, captureScreen }) => {
  const { users } = await api.createTeam(COURIERS);
  await users[0].post('/orgs', { name: 'Sunday Riders' });
  const page = await openApp({ user: users[0], path: '/organisation' });
  await expect(page.getByText('Rename organisation')).toBeVisible();
  await captureScreen(page, 'organisation');

  await clickButton(page, /Transfer ownership/);
  await page.getByRole('radio', { name: /Tara Wu/ }).click();
  await captureScreen(page, 'transfer-ownership');

  await clickButton(page, 'Cancel');
  await clickButton(page, /Switch organisation/);
  await expect(page.getByText('Sunday Riders')).toBeVisible();
  await captureScreen(page, 'organisations');
});
