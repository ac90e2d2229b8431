import { createTestRadio } from '../helpers/create-test-radio';
import { flushPromises } from '../helpers/flush';

test.each(['hold', 'toggle'])('50 key repeats in %s mode make one floor request', async (talkMode) => {
  const device = await createTestRadio({ talkMode });
  await device.startTransmission('key');

  for (let index = 0; index < 50; index += 1) {
    device.speak(40);
    await device.press('key');
  }

  expect(device.getSentEvents('floor.request')).toHaveLength(1);
  expect(device.getState()).toBe('transmitting');
});

test('a release from another source does not end a hold', async () => {
  const device = await createTestRadio();
  await device.startTransmission('ble');

  await device.press('screen');
  await device.release('screen');

  expect(device.getState()).toBe('transmitting');
});

test('toggle mode carries speech after the button is released', async () => {
  const device = await createTestRadio({ talkMode: 'toggle' });
  await device.startTransmission('headset');

  await device.release('headset');
  device.speak(20, 0.25);

  expect(device.getSentLabels()).toEqual([0.5, 0.25]);
});

test('toggle mode stops at the next press of a button that sends no key-up', async () => {
  const device = await createTestRadio({ talkMode: 'toggle' });
  await device.startTransmission('headset');
  device.speak(1000);

  await device.press('headset');

  expect(device.getSentEvents('floor.release')).toHaveLength(1);
});

test('a source can toggle while the talk mode is hold', async () => {
  const device = await createTestRadio();
  await device.startTransmission('screen', { mode: 'toggle' });
  expect(device.radio.getSnapshot().transmit.isLatched).toBe(true);

  await device.press('screen', { mode: 'toggle' });

  expect(device.getState()).toBe('idle');
});

test.each([
  ['screen', 'hold', 'idle'],
  ['keyboard', 'hold', 'idle'],
  ['headset', 'hold', 'transmitting'],
  ['screen', 'toggle', 'transmitting'],
])(
  'backgrounding during a %s press in %s mode leaves the state %s',
  async (source, talkMode, expectedState) => {
    const device = await createTestRadio({ talkMode });
    await device.startTransmission(source);

    device.appState.setActive(false);
    await flushPromises();

    expect(device.getState()).toBe(expectedState);
    expect(device.microphone.isCapturing()).toBe(expectedState === 'transmitting');
  },
);

test('a cancelled hold releases the floor', async () => {
  const device = await createTestRadio();
  await device.startTransmission();

  device.radio.cancel('screen');
  await flushPromises();

  expect(device.getSentEvents('floor.release')).toHaveLength(1);
});

test('an interceptor consumes a press until it is removed', async () => {
  const device = await createTestRadio();
  const removeInterceptor = device.radio.interceptPress(() => true);
  await device.press('key');
  await device.release('key');
  expect(device.getSentEvents('floor.request')).toHaveLength(0);

  removeInterceptor();
  await device.press('key');

  expect(device.getSentEvents('floor.request')).toHaveLength(1);
});

test('a press while offline gives the error cue and leaves the microphone closed', async () => {
  const device = await createTestRadio();
  device.getSocket().drop();

  await device.press('headset');

  expect(device.getToneNames()).toEqual(['disconnected', 'error']);
  expect(device.microphone.isCapturing()).toBe(false);
});
