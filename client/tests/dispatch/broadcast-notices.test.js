import { dismissMissedBroadcasts } from '~/redux/broadcasts-slice';

import { buildPacket } from '../fakes/codec';
import { connectRuntime } from '../helpers/connect-runtime';
import { CHANNEL_ID, ORG_ID, USER_ID } from '../helpers/fixtures';
import { flushPromises } from '../helpers/flush';

const STARTED_AT = '2027-01-11T08:58:00Z';
const STREAM = { channelKey: 'broadcast', holderId: 'u_luis', streamId: 7 };
const GRANT = { ...STREAM, type: 'floor.granted', kind: 'broadcast', grantedAt: Date.parse(STARTED_AT) };
const MISSED = {
  type: 'broadcast.missed',
  broadcasts: [{ id: 'b1', senderId: 'u_luis', startedAt: STARTED_AT, durationMs: 5000 }],
};

const getMissed = ({ runtime }) => runtime.store.getState().broadcasts.missedByOrgId[ORG_ID];

async function receiveBroadcast({ adapters, receiveEvent }) {
  await receiveEvent(GRANT);
  adapters.socket.current.receiveAudio({ streamId: STREAM.streamId, seq: 0, packets: [buildPacket()] });
  await receiveEvent({ ...STREAM, type: 'floor.released', reason: 'released' });
}

test('a broadcast raises a notification in the background', async () => {
  const { adapters, receiveEvent } = await connectRuntime();
  adapters.appState.setActive(false);

  await receiveEvent(GRANT);

  expect(adapters.notifications.shown.get('broadcast').title).toBe('Broadcast from Luis Bravo');
});

test.each([
  ['in the foreground', { isActive: true }],
  ['off duty', { onDuty: false }],
  ["from the user's other device", { holderId: USER_ID }],
])('a broadcast raises no notification %s', async (_, { isActive = false, onDuty = true, ...fields }) => {
  const { adapters, receiveEvent } = await connectRuntime({ settings: { onDuty } });
  adapters.appState.setActive(isActive);

  await receiveEvent({ ...GRANT, ...fields });

  expect(adapters.notifications.shown.has('broadcast')).toBe(false);
});

test('a broadcast that was played is not missed', async () => {
  const device = await connectRuntime();

  await receiveBroadcast(device);

  expect(getMissed(device)).toBeUndefined();
});

test('a broadcast that was missed off duty and dismissed does not return at the next connect', async () => {
  const device = await connectRuntime({ settings: { onDuty: false } });
  await receiveBroadcast(device);
  device.runtime.store.dispatch(dismissMissedBroadcasts(ORG_ID));

  await device.receiveEvent(MISSED);

  expect(getMissed(device)).toMatchObject([{ senderId: 'u_luis', isDismissed: true }]);
});

test('a missed broadcast survives a restart of the app', async () => {
  const device = await connectRuntime();
  await device.receiveEvent(MISSED);
  await device.runtime.persistor.flush();

  const restarted = await connectRuntime({ adapters: { storage: device.adapters.storage } });

  expect(getMissed(restarted)).toMatchObject([{ senderId: 'u_luis', durationMs: 5000 }]);
});

test.each([
  ['broadcast', true],
  [CHANNEL_ID, false],
])('with the broadcast override, a key talks on %s when foreground is %s', async (channelKey, isActive) => {
  const { runtime, adapters } = await connectRuntime();
  runtime.radio.overrideTarget({ channelKey: 'broadcast' });
  adapters.appState.setActive(isActive);

  runtime.radio.press('headset');
  await flushPromises();

  expect(runtime.radio.getSnapshot().transmit.channelKey).toBe(channelKey);
});
