import {
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  IDLE_HEARTBEAT_INTERVAL_MS,
  PROBE_TIMEOUT_MS,
} from '~/realtime/connection';
import { getReconnectDelayMs } from '~/realtime/reconnect-delay';

import { createTestRadio } from '../helpers/create-test-radio';

const getStatus = (device) => device.radio.getSnapshot().connection;

/** Drops the socket, and returns how long the radio waits before it opens the next one. */
function measureRetryDelayMs(device) {
  const socket = device.getSocket();
  const startMs = device.clock.now();
  socket.drop();
  while (device.getSocket() === socket) device.clock.advance(100);
  return device.clock.now() - startMs;
}

test('retries after 1, 2, 4 and 8 s, then every 15 s', async () => {
  const device = await createTestRadio();

  const delaysMs = Array.from({ length: 6 }, () => measureRetryDelayMs(device));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('jitter moves a delay by at most 15%', () => {
  expect([getReconnectDelayMs(0, 0), getReconnectDelayMs(0, 1)]).toEqual([850, 1150]);
});

test('a successful connection resets the backoff', async () => {
  const device = await createTestRadio();
  measureRetryDelayMs(device);
  measureRetryDelayMs(device);

  device.getSocket().accept();

  expect(measureRetryDelayMs(device)).toBe(1000);
});

test('closes a replaced socket whose handshake completes later', async () => {
  const device = await createTestRadio();
  measureRetryDelayMs(device);
  const replacedSocket = device.getSocket();
  device.radio.reconnect();

  replacedSocket.completeHandshake();

  expect(replacedSocket.isClosed).toBe(true);
});

test('stays offline during a retry, and announces only the loss and the return', async () => {
  const device = await createTestRadio();
  measureRetryDelayMs(device);
  measureRetryDelayMs(device);
  expect(getStatus(device)).toBe('offline');

  device.getSocket().accept();

  expect(device.getToneNames()).toEqual(['disconnected', 'reconnected']);
});

test('abandons a handshake that never completes', async () => {
  const device = await createTestRadio();
  measureRetryDelayMs(device);

  device.clock.advance(CONNECT_TIMEOUT_MS);

  expect(device.getSocket().isClosed).toBe(true);
});

describe.each([
  ['a network change', (device) => device.network.setOnline(true)],
  ['a return to the foreground', (device) => device.appState.setActive(true)],
])('%s', (name, trigger) => {
  test('skips the backoff', async () => {
    const device = await createTestRadio();
    device.getSocket().drop();

    trigger(device);

    expect(device.socket.openCount).toBe(2);
  });

  test('replaces a socket that does not answer the probe', async () => {
    const device = await createTestRadio();

    trigger(device);
    device.clock.advance(PROBE_TIMEOUT_MS);

    expect(device.socket.openCount).toBe(2);
  });

  test('keeps a socket that answers the probe', async () => {
    const device = await createTestRadio();

    trigger(device);
    device.getSocket().receive({ type: 'heartbeat' });
    device.clock.advance(HEARTBEAT_TIMEOUT_MS);

    expect(device.socket.openCount).toBe(1);
  });
});

test('shows offline at once when the network is lost', async () => {
  const device = await createTestRadio();

  device.network.setOnline(false);

  expect(getStatus(device)).toBe('offline');
});

test('detects a half-open socket while idle', async () => {
  const device = await createTestRadio();

  device.clock.advance(IDLE_HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS);

  expect(getStatus(device)).toBe('offline');
});

test('detects a half-open socket during a transmission', async () => {
  const device = await createTestRadio();
  await device.startTransmission();

  device.speak(1000 + HEARTBEAT_TIMEOUT_MS);

  expect(device.radio.getSnapshot()).toMatchObject({ connection: 'offline', notice: { reason: 'cutOff' } });
});

test.each(['not JSON', 'null', '{}', new ArrayBuffer(3)])(
  'ignores the malformed message %p',
  async (data) => {
    const device = await createTestRadio();

    device.getSocket().onmessage({ data });

    expect(getStatus(device)).toBe('online');
  },
);

test('opens no socket after sign-out', async () => {
  const device = await createTestRadio();

  device.reconfigure({ endpoint: null });
  device.network.setOnline(true);
  device.clock.advance(60_000);

  expect([getStatus(device), device.socket.openCount, device.getSocket().isClosed]).toEqual([
    'idle',
    1,
    true,
  ]);
});

test('measures the round trip of a heartbeat', async () => {
  const device = await createTestRadio();

  const roundTripMs = device.radio.measureRoundTripMs();
  device.clock.advance(42);
  device.getSocket().receive({ type: 'heartbeat' });

  expect(await roundTripMs).toBe(42);
});

test('reports no round trip when the socket drops first', async () => {
  const device = await createTestRadio();

  const roundTripMs = device.radio.measureRoundTripMs();
  device.getSocket().drop();

  expect(await roundTripMs).toBeNull();
});
