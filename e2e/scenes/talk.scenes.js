import { ALL_VARIANTS, expect, test } from '../support/scene-fixtures.js';
import { installSocketFaults } from '../support/socket-faults.js';

const USERS = [
  { displayName: 'Maya Okafor', callsign: 'BASE' },
  { displayName: 'Luis Bravo', callsign: 'VAN7', role: 'supervisor' },
  { displayName: 'Amir Khan' },
  { displayName: 'Jo Novak', callsign: 'BIKE2' },
];
const CHANNELS = [{ name: 'Yard' }, { name: 'North route' }, { name: 'Shift leads', isPrivate: true }];

const NOTICE_TIMEOUT_MS = 3000;
const CONNECT_TIMEOUT_MS = 10_000;

/** Keeps the page's timers of `suspendedDelayMs` from firing, so that a passing state outlasts its capture. */
function suspendTimers(suspendedDelayMs) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...rest) =>
    delayMs === suspendedDelayMs ? 0 : setTimeout(callback, delayMs, ...rest);
}

function freezePageClock(page, offsetMs) {
  return page.evaluate((offset) => {
    const nowMs = Date.now() + offset;
    Date.now = () => nowMs;
  }, offsetMs);
}

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openChannel({ api, openApp }, { users = USERS, channels = CHANNELS, ...appOptions } = {}) {
  const team = await api.createTeam({ plan: 'premium', users, channels });
  const [channel] = team.channels;
  const page = await openApp({ user: team.users[0], path: `/channels/${channel.id}`, ...appOptions });
  await page.getByTestId('talk-status').click({ position: { x: 4, y: 4 } });
  await page.evaluate(suspendTimers, NOTICE_TIMEOUT_MS);
  return { page, channel, users: team.users };
}

async function startTalking(connectSocket, user, channelKey) {
  const socket = await connectSocket(user);
  await socket.joinChannel(channelKey);
  return socket.startTransmission(channelKey);
}

/** Lets each of `users` but the first, who is signed in on `page`, talk for a second. */
async function fillRecentList(connectSocket, { page, channel, users }) {
  for (const user of users.slice(1).reverse()) {
    const stopTransmission = await startTalking(connectSocket, user, channel.id);
    await expect(page.getByTestId('talk-status')).toContainText(/talking 0:(?!00)/);
    await stopTransmission();
  }
  await expect(page.getByRole('button', { name: /^Play / })).toHaveCount(users.length - 1);
}

test('a busy channel', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { page, channel, users } = await openChannel({ api, openApp });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await captureScreen(page, 'empty');

  await fillRecentList(connectSocket, { page, channel, users });
  await captureScreen(page, 'idle', ALL_VARIANTS);

  await startTalking(connectSocket, users[1], channel.id);
  await expect(getButton(page, 'Listening')).toBeVisible();
  await captureScreen(page, 'receiving', ['light', 'dark', 'desktop-dark']);

  await page.getByRole('tab', { name: /Members/ }).click();
  await page.keyboard.press('Space', { delay: 300 });
  await expect(getButton(page, 'Channel busy')).toBeVisible();
  await captureScreen(page, 'busy-with-members', ['light', 'dark', 'narrow']);
});

test('a transmission up to its time limit', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { page, channel, users } = await openChannel({ api, openApp });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await fillRecentList(connectSocket, { page, channel, users });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();

  // Freezing before the press makes the elapsed time independent of the machine's load.
  await freezePageClock(page, 0);
  await page.keyboard.down('Space');
  await expect(getButton(page, 'Release to listen')).toBeVisible();
  await freezePageClock(page, 12_000);
  await expect(page.getByTestId('talk-status')).toContainText('0:12');
  await captureScreen(page, 'transmitting');

  await freezePageClock(page, 44_000);
  await expect(page.getByText(/\d s left/)).toBeVisible();
  await captureScreen(page, 'ending-soon');

  await freezePageClock(page, 5000);
  await expect(getButton(page, "Time's up")).toBeVisible();
  await captureScreen(page, 'time-limit');
});

test('a slow server, then no connection', async ({ api, openApp, captureScreen, consoleErrors }) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const { page } = await openChannel({ api, openApp });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();

  await page.evaluate(() => {
    WebSocket.prototype.send = () => {};
  });
  await page.keyboard.down('Space');
  await expect(getButton(page, 'One moment…')).toBeVisible();
  await captureScreen(page, 'requesting');

  await page.context().setOffline(true);
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'offline', ['light', 'dark', 'narrow', 'desktop']);
});

test('an interruption by a broadcast', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { page, users } = await openChannel({ api, openApp });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await page.keyboard.down('Space');
  await expect(getButton(page, 'Release to listen')).toBeVisible();

  await (await connectSocket(users[1])).startTransmission('broadcast');

  await expect(getButton(page, 'Interrupted')).toBeVisible();
  await captureScreen(page, 'interrupted');
});

test('a press that fails', async ({ api, openApp, captureScreen }) => {
  const { page } = await openChannel({ api, openApp });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('in use', 'NotReadableError'));
  });
  await page.keyboard.press('Space', { delay: 300 });
  await expect(page.getByTestId('talk-status')).toContainText("Microphone didn't start");
  await captureScreen(page, 'microphone-failed', ['light', 'dark', 'narrow']);
});

test('a socket that is still connecting', async ({ api, openApp, captureScreen }) => {
  const { users, channels } = await api.createTeam({ users: [USERS[0], USERS[2]] });
  const page = await openApp({ user: users[0], path: 'about:blank' });
  await page.addInitScript(suspendTimers, CONNECT_TIMEOUT_MS);
  await page.routeWebSocket(/./, () => {});
  await page.goto(`/channels/${channels[0].id}`);
  await expect(getButton(page, 'Connecting…')).toBeVisible();
  await captureScreen(page, 'connecting');
});

test('a server that cuts off, then refuses the floor', async ({ api, openApp, captureScreen }) => {
  const { page } = await openChannel({ api, openApp });
  await page.evaluate(installSocketFaults);
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await page.keyboard.down('Space');
  await expect(getButton(page, 'Release to listen')).toBeVisible();
  await page.evaluate(() => window.socketFaults.releaseFloor());
  await expect(getButton(page, 'Cut off')).toBeVisible();
  await captureScreen(page, 'cut-off');
  await page.keyboard.up('Space');

  await page.evaluate(() => window.socketFaults.misdirectFloorRequests());
  await page.keyboard.down('Space');
  await expect(page.getByTestId('talk-status')).toContainText("You can't talk here");
  await captureScreen(page, 'refused');
});

test('microphone denied', async ({ api, openApp, captureScreen }) => {
  const { page } = await openChannel({ api, openApp }, { permissions: [] });
  await expect(getButton(page, 'Listen only')).toBeVisible();
  await captureScreen(page, 'microphone-denied', ['light', 'dark', 'narrow']);

  await getButton(page, 'Open settings').click();
  await expect(page.getByText('Allow the microphone')).toBeVisible();
  await captureScreen(page, 'microphone-help');
});

test('off duty', async ({ api, openApp, captureScreen }) => {
  const { page } = await openChannel({ api, openApp }, { settings: { onDuty: false } });
  await expect(getButton(page, 'Go on duty')).toBeVisible();
  await captureScreen(page, 'off-duty');
});

test('audio blocked by the browser', async ({ api, openApp, captureScreen }) => {
  const { page } = await openChannel({ api, openApp });
  await page.addInitScript(() => {
    Object.defineProperty(BaseAudioContext.prototype, 'state', { get: () => 'suspended' });
  });
  await page.reload();
  await expect(getButton(page, 'Tap to listen')).toBeVisible();
  await captureScreen(page, 'tap-to-listen');
});

test('long names in a private channel', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { page, channel, users } = await openChannel(
    { api, openApp },
    {
      users: [
        USERS[0],
        {
          displayName: 'Maximiliana Featherstonehaugh-Villanueva',
          callsign: 'WAREHOUSE123',
          role: 'supervisor',
        },
      ],
      channels: [{ name: 'Northern warehouse night shift', isPrivate: true }],
    },
  );
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await startTalking(connectSocket, users[1], channel.id);
  await expect(getButton(page, 'Listening')).toBeVisible();
  await page.getByRole('tab', { name: /Members/ }).click();
  await captureScreen(page, 'long-names', ['narrow']);
});

test('a channel that is not available', async ({ api, openApp, captureScreen }) => {
  const { users } = await api.createTeam({ users: [USERS[0]] });
  const page = await openApp({ user: users[0], path: '/channels/ch_missing' });
  await expect(page.getByText('Channel not available')).toBeVisible();
  await captureScreen(page, 'unavailable');
});

test('the talk bar and ride mode', async ({ api, openApp, connectSocket, captureScreen }) => {
  const { page, channel, users } = await openChannel({ api, openApp });
  await getButton(page, 'Ride mode').click();
  await expect(getButton(page, 'Exit ride mode')).toBeVisible();
  await captureScreen(page, 'ride-idle');

  await page.keyboard.down('Space');
  await expect(getButton(page, 'Release to listen')).toBeVisible();
  await captureScreen(page, 'ride-transmitting', ['light', 'dark', 'narrow']);
  await page.keyboard.up('Space');
  await expect(getButton(page, 'Hold to talk')).toBeVisible();

  await startTalking(connectSocket, users[1], channel.id);
  await expect(getButton(page, 'Listening')).toBeVisible();
  await captureScreen(page, 'ride-receiving');

  await getButton(page, 'Exit ride mode').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('talk-bar')).toContainText('Luis Bravo is talking');
  await captureScreen(page, 'talk-bar', ['light', 'dark', 'narrow']);
});
