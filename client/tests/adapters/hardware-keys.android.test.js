import { readPacket } from '../fakes/codec';
import { CHANNEL_ID } from '../helpers/fixtures';
import { SPEECH_SAMPLE, startPhone } from '../helpers/start-phone';

const HEADSET_HOOK = 79;
const PLAY_PAUSE = 85;
const PLAY = 126;
const PAUSE = 127;
const VOLUME_UP = 24;
const SIDE_KEY = 1015;
const SONIM_DOWN = 'com.sonim.intent.action.PTT_KEY_DOWN';
const SONIM_UP = 'com.sonim.intent.action.PTT_KEY_UP';
const KYOCERA = 'com.kyocera.intent.action.PTT_BUTTON';

// The payloads of KeyEventModule.java in react-native-keyevent.
const sendKeyDown = (phone, keyCode) =>
  phone.emitDeviceEvent('onKeyDown', { keyCode, action: 0, pressedKey: '' });
const sendKeyUp = (phone, keyCode) =>
  phone.emitDeviceEvent('onKeyUp', { keyCode, action: 1, pressedKey: '' });

function clickKey(phone, keyCode) {
  sendKeyDown(phone, keyCode);
  sendKeyUp(phone, keyCode);
}

function startCapture(phone) {
  const callbacks = { onCaptured: jest.fn(), onRefused: jest.fn() };
  phone.runtime.device.pttKey.startCapture(callbacks);
  return callbacks;
}

const getSettings = (phone) => phone.runtime.store.getState().settings;

test('acceptance check 10: a mapped headset button starts a transmission', async () => {
  const phone = await startPhone();
  startCapture(phone);
  clickKey(phone, HEADSET_HOOK);
  await phone.advance(300);
  expect(phone.countSentEvents('floor.request')).toBe(0);

  clickKey(phone, HEADSET_HOOK);
  await phone.advance(200);

  expect(phone.adapters.socket.current.sentEvents).toContainEqual(
    expect.objectContaining({ type: 'floor.request', channelKey: CHANNEL_ID }),
  );
  expect(phone.getSentPackets().map(readPacket)).toEqual(Array(10).fill(SPEECH_SAMPLE));
});

describe('capture', () => {
  test('refuses a volume key and keeps waiting', async () => {
    const phone = await startPhone();
    const { onRefused, onCaptured } = startCapture(phone);

    clickKey(phone, VOLUME_UP);
    await phone.advance(1000);

    expect(onRefused.mock.calls).toEqual([['volume']]);
    expect(onCaptured).not.toHaveBeenCalled();
  });

  test("prefers a rugged key's broadcast to its key code", async () => {
    const phone = await startPhone();
    startCapture(phone);

    phone.device.sendBroadcast(SONIM_DOWN);
    clickKey(phone, SIDE_KEY);
    await phone.advance(300);

    expect(getSettings(phone)).toMatchObject({ pttBroadcast: 'sonim', pttKeyCode: null });
  });

  test('maps a key that sends no key-up', async () => {
    const phone = await startPhone();
    startCapture(phone);

    sendKeyDown(phone, SIDE_KEY);
    await phone.advance(1000);

    expect(getSettings(phone).pttKeyCode).toBe(SIDE_KEY);
  });

  test('does not transmit while the captured key is still held', async () => {
    const phone = await startPhone();
    startCapture(phone);

    await phone.advance(2000, () => sendKeyDown(phone, SIDE_KEY));

    expect(phone.countSentEvents('floor.request')).toBe(0);
  });
});

describe('headset button', () => {
  test('works with the screen locked, whichever of play and pause it sends', async () => {
    const phone = await startPhone({ settings: { pttKeyCode: PLAY_PAUSE } });
    phone.appState.setActive(false);

    phone.device.clickMediaKey(PAUSE);
    await phone.advance(200);
    expect(phone.getTransmitPhase()).toBe('transmitting');

    phone.device.clickMediaKey(PLAY);
    await phone.advance(200);
    expect(phone.getTransmitPhase()).toBe('idle');
  });

  test('carries speech after the click, and stops at 60 s', async () => {
    const phone = await startPhone({ settings: { pttKeyCode: PLAY_PAUSE } });

    clickKey(phone, HEADSET_HOOK);
    await phone.advance(62_000);

    expect(phone.getTransmitPhase()).toBe('idle');
    expect(phone.getSentPackets().length / 50).toBeCloseTo(60, 0);
  });

  test('goes back to the music player off duty', async () => {
    const phone = await startPhone({ settings: { pttKeyCode: PLAY_PAUSE } });

    await phone.updateSettings({ onDuty: false });

    expect(phone.device.state.areMediaKeysEnabled).toBe(false);
  });
});

test.each([
  [SIDE_KEY, SIDE_KEY],
  [HEADSET_HOOK, PLAY_PAUSE],
])('50 repeats of key %i make one floor request', async (keyCode, pttKeyCode) => {
  const phone = await startPhone({ settings: { pttKeyCode } });

  await phone.advance(1000, () => sendKeyDown(phone, keyCode));

  expect([phone.countSentEvents('floor.request'), phone.countSentEvents('floor.release')]).toEqual([1, 0]);
});

describe('side key', () => {
  test.each([
    ['its key-up', (phone) => sendKeyUp(phone, SIDE_KEY)],
    ['locking the phone', (phone) => phone.appState.setActive(false)],
    ['removing the mapping', (phone) => phone.updateSettings({ pttKeyCode: null })],
  ])('%s releases the floor', async (_title, endHold) => {
    const phone = await startPhone({ settings: { pttKeyCode: SIDE_KEY } });
    sendKeyDown(phone, SIDE_KEY);
    await phone.advance(200);

    endHold(phone);
    await phone.advance(200);

    expect(phone.countSentEvents('floor.release')).toBe(1);
  });

  test('latches in toggle mode', async () => {
    const phone = await startPhone({ settings: { pttKeyCode: SIDE_KEY, talkMode: 'toggle' } });

    clickKey(phone, SIDE_KEY);
    await phone.advance(500);

    expect(phone.getTransmitPhase()).toBe('transmitting');
  });

  test('another key does nothing', async () => {
    const phone = await startPhone({ settings: { pttKeyCode: SIDE_KEY } });

    sendKeyDown(phone, HEADSET_HOOK);
    await phone.advance(200);

    expect(phone.countSentEvents('floor.request')).toBe(0);
  });
});

describe('rugged phone broadcast', () => {
  test.each([
    ['sonim', [SONIM_DOWN], [SONIM_UP]],
    ['generic', ['android.intent.action.PTT.down'], ['android.intent.action.PTT.up']],
    ['kyocera', [KYOCERA, 0], [KYOCERA, 1]],
  ])('%s holds the floor with the screen locked', async (pttBroadcast, down, up) => {
    const phone = await startPhone({ settings: { pttBroadcast } });
    phone.appState.setActive(false);

    phone.device.sendBroadcast(...down);
    await phone.advance(200);
    expect(phone.getTransmitPhase()).toBe('transmitting');

    phone.device.sendBroadcast(...up);
    await phone.advance(200);
    expect(phone.getTransmitPhase()).toBe('idle');
  });

  test('only the mapped one is registered', async () => {
    const phone = await startPhone({ settings: { pttBroadcast: 'sonim' } });

    expect(phone.device.state.broadcastActions).toEqual([SONIM_DOWN, SONIM_UP]);
  });
});

test('the return to the foreground takes the headset button back from a music player', async () => {
  const phone = await startPhone({ settings: { pttKeyCode: PLAY_PAUSE } });
  phone.appState.setActive(false);
  phone.device.state.areMediaKeysEnabled = false;

  phone.appState.setActive(true);
  phone.device.clickMediaKey(PLAY_PAUSE);
  await phone.advance(200);

  expect(phone.getTransmitPhase()).toBe('transmitting');
});
