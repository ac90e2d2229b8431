import { createTestRadio } from '../helpers/create-test-radio';

/** Returns the events that the radio sends during `action`. */
async function recordEvents(device, action) {
  const startIndex = device.getSocket().sentEvents.length;
  await action();
  return device.getSocket().sentEvents.slice(startIndex);
}

test('restores the channel, direct session, scan and topics after a reconnect', async () => {
  const device = await createTestRadio({ scanChannelKeys: ['north'] });
  device.radio.setDirectSession({ id: 'call' });
  device.radio.watchTopic('loc');
  device.getSocket().drop();
  device.clock.advance(1000);

  device.getSocket().accept();

  expect(device.getSocket().sentEvents).toEqual([
    { type: 'join', channelKey: 'yard' },
    { type: 'join', channelKey: 'call' },
    { type: 'scan', channelKeys: ['north'] },
    { type: 'watch', topics: ['loc'] },
  ]);
});

test('a reconnect leaves the audio session, and so its route, untouched', async () => {
  const device = await createTestRadio();
  const setActive = jest.spyOn(device.audioSession, 'setActive');

  device.getSocket().drop();
  device.clock.advance(1000);
  device.getSocket().accept();

  expect(setActive).not.toHaveBeenCalled();
});

test('an unrelated setting sends nothing', async () => {
  const device = await createTestRadio({ scanChannelKeys: ['north'] });

  const events = await recordEvents(device, () =>
    device.reconfigure({ tonesOn: false, scanChannelKeys: ['north'] }),
  );

  expect(events).toEqual([]);
});

test('off duty leaves every channel and ends the audio session', async () => {
  const device = await createTestRadio({ scanChannelKeys: ['north'] });

  const events = await recordEvents(device, () => device.reconfigure({ onDuty: false }));

  expect(events).toEqual([
    { type: 'duty', isOnDuty: false },
    { type: 'leave', channelKey: 'yard' },
    { type: 'scan', channelKeys: [] },
  ]);
  expect([device.getState(), device.audioSession.status.isActive]).toEqual(['offDuty', false]);
});

test('a new selected channel is joined only after the current transmission', async () => {
  const device = await createTestRadio();
  await device.startTransmission('headset');

  const events = await recordEvents(device, async () => {
    device.reconfigure({ selectedChannelKey: 'north' });
    await device.release('headset');
  });

  expect(events).toEqual([
    { type: 'floor.release', channelKey: 'yard' },
    { type: 'join', channelKey: 'north' },
  ]);
});

test('SOS audio joins its channel for the press, then returns to the selected one', async () => {
  const device = await createTestRadio();

  const events = await recordEvents(device, async () => {
    await device.startTransmission('screen', { target: { channelKey: 'north', sosAlertId: 'alert' } });
    await device.release();
  });

  expect(events).toMatchObject([
    { type: 'join', channelKey: 'north' },
    { type: 'floor.request', channelKey: 'north', kind: 'sos' },
    { type: 'floor.release', channelKey: 'north' },
    { type: 'join', channelKey: 'yard' },
  ]);
});

test.each(['broadcast', 'north'])('a press on the subscribed key %s joins nothing', async (channelKey) => {
  const device = await createTestRadio({ scanChannelKeys: ['north'] });

  const events = await recordEvents(device, () => device.press('screen', { target: { channelKey } }));

  expect(events).toMatchObject([{ type: 'floor.request', channelKey }]);
});

test('a direct session takes the plain press, and its end stops the transmission', async () => {
  const device = await createTestRadio();
  device.radio.setDirectSession({ id: 'call' });

  const events = await recordEvents(device, async () => {
    await device.startTransmission();
    device.radio.setDirectSession(null);
  });

  expect(events).toMatchObject([
    { type: 'floor.request', channelKey: 'call' },
    { type: 'floor.release', channelKey: 'call' },
    { type: 'leave', channelKey: 'call' },
  ]);
});

test('asks again for a lost scan when a resource changes', async () => {
  const device = await createTestRadio({ scanChannelKeys: ['north'] });
  device.getSocket().receive({ type: 'left', channelKey: 'north', reason: 'scan_unavailable' });

  const events = await recordEvents(device, () =>
    device.getSocket().receive({ type: 'resource.changed', resource: 'organisations' }),
  );

  expect(events).toEqual([{ type: 'scan', channelKeys: ['north'] }]);
});

test('a topic is watched until its last watcher stops', async () => {
  const device = await createTestRadio();
  const stopWatchers = [device.radio.watchTopic('overview'), device.radio.watchTopic('overview')];

  stopWatchers[0]();
  expect(device.getSentEvents('watch')).toHaveLength(1);
  stopWatchers[1]();

  expect(device.getSentEvents('watch').at(-1).topics).toEqual([]);
});

test('topics are not watched in the background', async () => {
  const device = await createTestRadio();
  device.radio.watchTopic('overview');

  device.appState.setActive(false);

  expect(device.getSentEvents('watch').at(-1).topics).toEqual([]);
});

test('presence follows arrivals and departures, and is forgotten offline', async () => {
  const device = await createTestRadio();

  device.getSocket().receive({ type: 'presence', channelKey: 'yard', userId: 'luis', isOnline: true });
  device.getSocket().receive({ type: 'presence', channelKey: 'yard', userId: 'me', isOnline: false });
  expect(device.radio.getSnapshot().presence).toEqual({ yard: ['luis'] });

  device.getSocket().drop();
  expect(device.radio.getSnapshot().presence).toEqual({});
});
