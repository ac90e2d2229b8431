import { PUBLIC_API_URL } from '../support/app-browser.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 1: a new organisation lists its new channel with 1 online', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.createUser({ displayName: 'Maya Okafor' }) });

  await page.getByRole('button', { name: 'Create an organisation' }).click();
  await page.getByLabel('Organisation name').fill('Harbour Couriers');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: 'Create a channel' }).click();
  await page.getByLabel('Channel name').fill('Yard');
  await page.getByRole('button', { name: 'Create channel' }).click();

  await expect(page.getByRole('button', { name: /^Yard, 1 online/ })).toBeVisible();
});

test('acceptance check 4: a private channel is hidden and refused until access is granted', async ({
  api,
  openApp,
  connectSocket,
}) => {
  const { users, channels } = await api.createTeam({
    users: [{ displayName: 'Maya Okafor' }, { displayName: 'Luis Bravo' }],
    channels: [{ name: 'Yard' }, { name: 'Shift leads', isPrivate: true }],
  });
  const [owner, member] = users;
  const channelKey = channels[1].id;
  const memberPage = await openApp({ user: member });
  const privateRow = memberPage.getByRole('button', { name: /^Shift leads, Private/ });
  const socket = await connectSocket(member);

  await expect(memberPage.getByRole('button', { name: /^Yard/ })).toBeVisible();
  await expect(privateRow).toBeHidden();
  const refusal = await socket.exchangeEvent({ type: 'join', channelKey }, { type: 'error' });
  expect(refusal).toMatchObject({ code: 'channel_not_found', channelKey });

  const ownerPage = await openApp({ user: owner, path: `/channel-settings/${channelKey}` });
  await ownerPage.getByRole('switch', { name: 'Luis Bravo' }).click();
  await expect(privateRow).toBeVisible();
});

test('the channel list survives a cold start while the server is unreachable', async ({
  api,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_FAILED/);
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const page = await openApp({ user: users[0] });
  await page.waitForFunction(() => localStorage.getItem('walkie.queries')?.includes('Yard'));

  await page.route(`${PUBLIC_API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('button', { name: /^Yard/ })).toBeVisible();
});

test("switching organisation shows the other one's channels", async ({ api, openApp }) => {
  const { users } = await api.createTeam({ users: [{ displayName: 'Maya Okafor' }] });
  const riders = await users[0].post('/orgs', { name: 'Sunday Riders' });
  await users[0].post(`/orgs/${riders.id}/channels`, { name: 'Ride' });
  const page = await openApp({ user: users[0], path: '/organisation' });

  await page.getByRole('button', { name: 'Switch organisation' }).click();
  await page.getByRole('button', { name: /Sunday Riders/ }).click();

  await expect(page.getByRole('button', { name: /^(Ride|Yard),/ })).toHaveAccessibleName(/^Ride,/);
});
