import { uploadFixes } from '../support/location-fixes.js';
import { ALL_VARIANTS, expect, test as base } from '../support/scene-fixtures.js';

const USERS = [
  { displayName: 'Nina Petrova', callsign: 'BASE' },
  { displayName: 'Maya Okafor', callsign: 'VAN2' },
  { displayName: 'Luis Bravo', callsign: 'VAN7' },
  { displayName: 'Maximiliana Featherstonehaugh-Cholmonde', callsign: 'LONGCALLSIGN' },
];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const answerCall = (user, id, action) => user.post(`/direct-sessions/${id}/${action}`);

async function ringUser(caller, callee, kind = 'direct', orgId = caller.orgId) {
  return (await caller.post(`/orgs/${orgId}/direct-sessions`, { userId: callee.id, kind })).id;
}

const test = base.extend({
  team: async ({ api }, use) => {
    const { users, channels } = await api.createTeam({ plan: 'premium', users: USERS });
    const [nina, maya, luis, max] = users;
    await use({ nina, maya, luis, max, channelId: channels[0].id });
  },
  openPage: ({ openApp, team: { maya, channelId } }, use) =>
    use(async (path, settings) => {
      const selectedChannelIds = { [maya.orgId]: channelId };
      const page = await openApp({ user: maya, path, settings: { selectedChannelIds, ...settings } });
      await expect(page.getByRole('heading').or(page.getByRole('tab')).first()).toBeVisible();
      await page.keyboard.press('x');
      return page;
    }),
});

test('the Direct tab', async ({
  team: { nina, maya, luis, max },
  openPage,
  connectSocket,
  captureScreen,
}) => {
  await connectSocket(luis);
  const page = await openPage('/direct');
  await expect(page.getByText('No direct talks yet')).toBeVisible();
  await captureScreen(page, 'empty');

  await getButton(page, 'Ring someone').click();
  await expect(page.getByText('VAN7 · Online')).toBeVisible();
  await captureScreen(page, 'picker', ['light', 'dark', 'narrow']);

  await page.goto('about:blank');
  const endedId = await ringUser(maya, luis);
  await answerCall(luis, endedId, 'accept');
  await answerCall(luis, endedId, 'end');
  await answerCall(maya, await ringUser(max, maya), 'decline');
  await answerCall(nina, await ringUser(maya, nina), 'decline');
  await answerCall(maya, await ringUser(maya, max), 'end');
  await answerCall(nina, await ringUser(nina, maya, 'adminCall'), 'end');
  await answerCall(luis, await ringUser(luis, maya), 'end');
  const listPage = await openPage('/');
  await expect(listPage.getByRole('tab', { name: 'Direct, 2 missed' })).toBeVisible();
  await captureScreen(listPage, 'badge');

  await listPage.getByRole('tab', { name: 'Direct, 2 missed' }).click();
  await expect(listPage.getByText('They missed it')).toBeVisible();
  await captureScreen(listPage, 'recent', ALL_VARIANTS);
});

test('an incoming call', async ({ team: { maya, luis }, openPage, captureScreen }) => {
  const page = await openPage('/');
  await ringUser(luis, maya);
  await expect(page.getByRole('dialog')).toContainText('Luis Bravo');
  await captureScreen(page, 'incoming', ['light', 'dark', 'desktop']);

  await getButton(page, 'Minimise').click();
  await expect(page.getByTestId('call-bar')).toBeVisible();
  await captureScreen(page, 'minimised', ['light', 'dark', 'narrow']);
});

test('a call from another organisation, off duty', async ({
  api,
  team: { maya },
  openPage,
  captureScreen,
}) => {
  const { org, users } = await api.createTeam({ name: 'Sunday Riders', users: [USERS[3]] });
  const { code } = await users[0].post('/invites', { orgId: org.id, role: 'member', usesLeft: 1 });
  await maya.post('/orgs/join', { code });
  const page = await openPage('/', { onDuty: false });
  await ringUser(users[0], maya);
  await expect(page.getByTestId('call-bar')).toContainText('Maximiliana');
  await captureScreen(page, 'off-duty');

  await page.getByRole('button', { name: /Open$/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Accepting switches to');
  await captureScreen(page, 'other-organisation', ['light', 'dark', 'narrow']);

  await getButton(page, 'Accept').click();
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await expect(page.getByText('Ends after a minute of silence')).toBeVisible();
  await captureScreen(page, 'switched', ['narrow']);
});

test('starting a call', async ({
  team: { nina, luis, max, channelId },
  openPage,
  captureScreen,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 409/);
  await answerCall(max, await ringUser(nina, max), 'accept');
  const page = await openPage(`/channels/${channelId}`);
  await page.getByText('Members · 4').click();
  await page.getByRole('button', { name: /^Direct talk with Maximiliana/ }).click();
  await expect(page.getByText(/^They're busy/)).toBeVisible();
  await captureScreen(page, 'busy');

  await uploadFixes(luis, [{ eastM: 0, northM: 0, ageS: 2 }]);
  const mapPage = await openPage(`/map?userId=${luis.id}`);
  await expect(getButton(mapPage, 'Direct talk')).toBeVisible();
  await captureScreen(mapPage, 'map-sheet', ['light', 'dark', 'narrow']);

  await getButton(mapPage, 'Direct talk').click();
  await expect(mapPage.getByRole('dialog')).toContainText('Ringing');
  await captureScreen(mapPage, 'outgoing');
});

test('an active talk', async ({ team: { nina, maya, luis }, openPage, connectSocket, captureScreen }) => {
  const page = await openPage('/direct');
  const sessionId = await ringUser(luis, maya);
  await getButton(page, 'Accept').click();
  await expect(page.getByText("Luis Bravo isn't connected")).toBeVisible();
  await captureScreen(page, 'peer-away');

  const socket = await connectSocket(luis);
  await socket.joinChannel(sessionId);
  const stopTransmission = await socket.startTransmission(sessionId);
  await expect(page.getByTestId('talk-status')).toContainText('0:01');
  await captureScreen(page, 'receiving');
  await stopTransmission();
  await expect(page.getByTestId('talk-status')).toContainText('Only you two can hear');
  await captureScreen(page, 'active', ['light', 'dark', 'narrow', 'desktop']);

  await getButton(page, 'Back').click();
  await expect(page.getByText('In progress')).toBeVisible();
  await captureScreen(page, 'talk-bar', ['light', 'dark', 'desktop']);

  const adminCallId = await ringUser(nina, maya, 'adminCall');
  await expect(page.getByRole('dialog')).toContainText('Nina Petrova');
  await captureScreen(page, 'admin-call');

  await getButton(page, 'Accept').click();
  await expect(page.getByRole('heading', { name: 'Nina Petrova' })).toBeVisible();
  await answerCall(nina, adminCallId, 'end');
  await expect(getButton(page, 'Ring again')).toBeVisible();
  await captureScreen(page, 'ended');
});
