import { createFakeAdapters } from '@walkie/client/tests/fakes';
import { buildFrame, DEFAULT_CONFIG, getLabels } from '@walkie/client/tests/helpers/create-test-radio';
import { flushPromises } from '@walkie/client/tests/helpers/flush';
import WebSocket from 'ws';

import { createSocketFactory } from '~/adapters/socket';
import { HEARTBEAT_TIMEOUT_MS, IDLE_HEARTBEAT_INTERVAL_MS, PROBE_TIMEOUT_MS } from '~/realtime/connection';
import { createRadio } from '~/realtime/radio';

import { startLinkProxy } from '../../support/link-proxy.mjs';
import { startStandIn } from './stand-in';

// The sockets and the server are real. The devices' clocks are fake, so their timeouts fire only on demand.

/** `ws` takes headers as React Native's WebSocket does, but throws an error event that has no listener. */
global.WebSocket = class extends WebSocket {
  constructor(...args) {
    super(...args);
    this.on('error', () => {});
  }
};

let server;
let proxy;
let radios = [];

beforeAll(async () => {
  server = await startStandIn();
});
beforeEach(async () => {
  proxy = await startLinkProxy({ targetPort: server.port });
});
afterEach(async () => {
  radios.forEach((radio) => radio.configure({ ...DEFAULT_CONFIG, endpoint: null }));
  radios = [];
  await proxy.stop();
});
afterAll(() => server.kill());

function createDevice(token, port, config) {
  const adapters = { ...createFakeAdapters(), socket: createSocketFactory() };
  const radio = createRadio(adapters);
  const endpoint = { id: token, url: `ws://127.0.0.1:${port}/ws?orgId=org`, getToken: () => token };
  radio.configure({ ...DEFAULT_CONFIG, tonesOn: false, endpoint, ...config });
  radios.push(radio);

  function waitUntil(predicate) {
    return new Promise((resolve) => {
      const checkSnapshot = () => predicate(radio.getSnapshot()) && resolve();
      radio.subscribe(checkSnapshot);
      checkSnapshot();
    });
  }

  const waitUntilJoined = (...keys) =>
    waitUntil(({ joinedChannelKeys }) => keys.every((key) => joinedChannelKeys.includes(key)));
  const emitFrames = (...labels) =>
    labels.forEach((label) => adapters.microphone.emitSamples(buildFrame(label)));

  async function startTransmission(...labels) {
    radio.press('headset');
    await flushPromises();
    emitFrames(...labels);
    await waitUntil(({ transmit }) => transmit.phase === 'transmitting');
  }

  return { ...adapters, radio, waitUntil, waitUntilJoined, emitFrames, startTransmission };
}

/** Connects ann through the proxy and bob directly. */
async function connectDevices(annConfig) {
  const ann = createDevice('ann', proxy.port, annConfig);
  const bob = createDevice('bob', server.port);
  await Promise.all([ann.waitUntilJoined('yard'), bob.waitUntilJoined('yard')]);
  await bob.waitUntil(({ floors }) => !floors.yard);
  return { ann, bob };
}

/** Ends the speaker's transmission, and resolves to the frame labels that the listener played. */
async function finishTransmission(speaker, listener) {
  speaker.radio.release('headset');
  await listener.waitUntil(({ replays }) => replays.length > 0);
  return getLabels(listener.playback.render(500));
}

test('after a server restart, channel and scan return without a touch', async () => {
  const { ann } = await connectDevices({ scanChannelKeys: ['north'] });
  await server.kill();
  await ann.waitUntil(({ connection }) => connection === 'offline');
  server = await startStandIn(server.port);

  ann.clock.advance(1200);
  await ann.waitUntilJoined('yard', 'north');

  const bob = createDevice('bob', server.port, { selectedChannelKey: 'north' });
  await bob.waitUntilJoined('north');
  await bob.startTransmission(1, 2);
  expect(await finishTransmission(bob, ann)).toEqual([1, 2]);
});

test('after a handover leaves the socket half open, the user hears the channel again within 3 s', async () => {
  const { ann, bob } = await connectDevices();
  const handoverAtMs = ann.clock.now();

  proxy.stall();
  ann.network.setOnline(true);
  ann.clock.advance(PROBE_TIMEOUT_MS);
  await ann.waitUntilJoined('yard');

  await bob.startTransmission(1, 2);
  expect(await finishTransmission(bob, ann)).toEqual([1, 2]);
  expect(ann.clock.now() - handoverAtMs).toBeLessThan(3000);
});

test('an idle half-open socket is replaced without a network event', async () => {
  const { ann } = await connectDevices();

  proxy.stall();
  ann.clock.advance(IDLE_HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS);
  expect(ann.radio.getSnapshot().connection).toBe('offline');
  await ann.waitUntilJoined('yard');

  expect(ann.radio.getSnapshot().connection).toBe('online');
});

test('a short stall during a transmission loses no frame', async () => {
  const { ann, bob } = await connectDevices();
  await ann.startTransmission(1);

  proxy.stall();
  ann.emitFrames(2, 3);
  ann.clock.advance(2000);
  proxy.resume();

  expect(await finishTransmission(ann, bob)).toEqual([1, 2, 3]);
});

test('a connection that drops during a transmission tells the speaker and frees the floor', async () => {
  const { ann, bob } = await connectDevices();
  await ann.startTransmission(1);
  await bob.waitUntil(({ floors }) => floors.yard);

  await proxy.stop();
  await ann.waitUntil(({ notice }) => notice);
  await bob.waitUntil(({ floors }) => !floors.yard);

  expect(ann.radio.getSnapshot()).toMatchObject({ connection: 'offline', notice: { reason: 'cutOff' } });
});

test('a listener who reconnects during a transmission hears the rest', async () => {
  const { ann, bob } = await connectDevices();
  proxy.stall();
  await bob.startTransmission(1);
  await bob.radio.measureRoundTripMs();

  ann.network.setOnline(false);
  await ann.waitUntil(({ receiving }) => receiving);
  bob.emitFrames(2, 3);

  expect(await finishTransmission(bob, ann)).toEqual([2, 3]);
});

test('a refused token is reported as an invalid session', async () => {
  const { radio } = createDevice('unknown', server.port);

  const rejection = await new Promise((resolve) => radio.onEvent('rejected', resolve));

  expect(rejection.reason).toBe('invalidSession');
});
