import { getSelectedChannelId } from '~/redux/settings-slice';

import { createErrorHandler } from '../fakes/http';
import { connectRuntime } from '../helpers/connect-runtime';
import { buildChannel, CHANNEL_ID } from '../helpers/fixtures';
import { flushPromises } from '../helpers/flush';

const MOVE = { type: 'channel.moved', channelKey: 'ch_north', movedBy: 'u_luis' };
const MESSAGE = 'Luis Bravo moved you to North route';

async function createDevice(options) {
  const channels = [buildChannel(), buildChannel({ id: 'ch_north', name: 'North route' })];
  const device = await connectRuntime({ channels, ...options });
  const { runtime, adapters } = device;
  return {
    ...device,
    getChannelId: () => getSelectedChannelId(runtime.store.getState()),
    getToasts: () => runtime.store.getState().toasts.map(({ message }) => message),
    getAcks: () => adapters.socket.current.sentEvents.filter(({ type }) => type === 'move.ack'),
    async startTransmission() {
      runtime.radio.press('headset');
      await flushPromises();
      adapters.socket.current.answerFloorRequest();
      adapters.microphone.emitSamples();
    },
  };
}

test('a move selects and joins the channel, names the supervisor and is acknowledged', async () => {
  const device = await createDevice();

  await device.receiveEvent(MOVE);

  expect(device.adapters.socket.current.sentEvents.slice(-2)).toEqual([
    { type: 'join', channelKey: 'ch_north' },
    { type: 'move.ack', channelKey: 'ch_north' },
  ]);
  expect(device.getToasts()).toEqual([MESSAGE]);
});

test('a move waits for the end of the current transmission', async () => {
  const device = await createDevice();
  await device.startTransmission();

  await device.receiveEvent(MOVE);
  expect([device.getChannelId(), device.getAcks()]).toEqual([CHANNEL_ID, []]);
  device.runtime.radio.release('headset');
  await flushPromises();

  const types = device.adapters.socket.current.sentEvents.map(({ type }) => type);
  expect(device.getChannelId()).toBe('ch_north');
  expect(types.lastIndexOf('join')).toBeGreaterThan(types.indexOf('floor.release'));
});

test('a lost connection leaves a waiting move to the server, which repeats it', async () => {
  const device = await createDevice();
  await device.startTransmission();
  await device.receiveEvent(MOVE);

  device.adapters.socket.current.drop();

  expect(device.getChannelId()).toBe(CHANNEL_ID);
});

test('the newer of two moves wins', async () => {
  const device = await createDevice();

  device.adapters.socket.current.receive(MOVE);
  await device.receiveEvent({ ...MOVE, channelKey: CHANNEL_ID });

  expect(device.getAcks()).toEqual([{ type: 'move.ack', channelKey: CHANNEL_ID }]);
  expect([device.getChannelId(), device.getToasts()]).toEqual([CHANNEL_ID, []]);
});

test('in the background a move raises a notification', async () => {
  const device = await createDevice();
  device.adapters.appState.setActive(false);

  await device.receiveEvent(MOVE);

  expect(device.adapters.notifications.shown.get('channel-move').title).toBe(MESSAGE);
});

test('a move applies when the names cannot be loaded', async () => {
  const refusal = createErrorHandler(403, 'forbidden');
  const routes = { 'GET /orgs/:orgId/members': refusal, 'GET /orgs/:orgId/channels': refusal };
  const device = await createDevice({ routes });

  await device.receiveEvent(MOVE);

  expect(device.getChannelId()).toBe('ch_north');
  expect(device.getToasts()).toEqual(['A supervisor moved you to another channel']);
});

test('a move waits for the end of a hold on the SOS button', async () => {
  const device = await createDevice();
  device.runtime.sos.hold.start();

  await device.receiveEvent(MOVE);
  expect(device.getChannelId()).toBe(CHANNEL_ID);
  device.runtime.sos.hold.stop();

  expect(device.getChannelId()).toBe('ch_north');
});
