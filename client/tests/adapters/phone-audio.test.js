import { buildPacket, readPacket } from '../fakes/codec';
import { installPhone, SPEECH_SAMPLE, startPhone } from '../helpers/start-phone';

/** The jitter buffer shortens speech slightly to reduce latency. A lost frame would exceed this. */
const MAX_CATCH_UP_MS = 20;
const RECEIVED_SAMPLE = 0.75;
const receivedPacket = buildPacket(RECEIVED_SAMPLE);
const getPlayedMs = ({ audio }) =>
  audio.state.playedSamples.filter((value) => value === RECEIVED_SAMPLE).length / 16;

describe('codec', () => {
  test('decodes a packet that is a view into a larger message', () => {
    installPhone();
    const message = Uint8Array.of(9, ...receivedPacket, 9);

    const samples = require('~/adapters/codec').createCodec().createDecoder().decode(message.subarray(1, 5));

    expect([...samples]).toEqual(Array(320).fill(RECEIVED_SAMPLE));
  });

  test('encodes a frame that is a view into a longer chunk', () => {
    installPhone();
    const chunk = new Float32Array(640).fill(1).fill(0.25, 320);

    const packet = require('~/adapters/codec')
      .createCodec()
      .createEncoder({ bitrate: 14_400 })
      .encode(chunk.subarray(320));

    expect(readPacket(packet)).toBe(0.25);
  });
});

describe('capture', () => {
  test('keeps capturing past the release, to cover the input latency', async () => {
    const phone = await startPhone();

    phone.runtime.radio.press('screen');
    await phone.advance(1000);
    phone.runtime.radio.release('screen');
    await phone.advance(200);

    const speechPackets = phone.getSentPackets().filter((packet) => readPacket(packet) === SPEECH_SAMPLE);
    expect(speechPackets.length).toBeGreaterThan(50);
  });

  test('closes the recorder after the release', async () => {
    const phone = await startPhone();
    phone.runtime.radio.press('screen');
    await phone.advance(100);

    phone.runtime.radio.release('screen');
    await phone.advance(200);

    expect(phone.audio.state.isRecording).toBe(false);
  });

  test('reports a recorder that cannot start, and works at the next press', async () => {
    const phone = await startPhone();
    phone.audio.state.recorderError = 'Failed to open audio stream';
    phone.runtime.radio.press('screen');
    await phone.advance(100);
    expect(phone.runtime.radio.getSnapshot().notice.reason).toBe('microphoneFailed');

    phone.audio.state.recorderError = null;
    phone.runtime.radio.release('screen');
    phone.runtime.radio.press('screen');
    await phone.advance(100);

    expect(phone.getTransmitPhase()).toBe('transmitting');
  });

  test('remembers a refusal that the system reports as undetermined', async () => {
    const phone = await startPhone();
    phone.audio.state.permission = 'Undetermined';

    await phone.adapters.microphone.requestPermission();

    expect(await phone.adapters.microphone.getPermission()).toBe('denied');
  });

  test('does not prompt for the permission in the background', async () => {
    const phone = await startPhone();
    phone.appState.setActive(false);

    await phone.adapters.microphone.requestPermission();

    expect(phone.audio.turboModule.requestRecordingPermissions).not.toHaveBeenCalled();
  });
});

describe('playback', () => {
  test('plays a whole transmission', async () => {
    const phone = await startPhone();

    await phone.receiveSpeech(2000, receivedPacket);
    phone.endSpeech();
    await phone.advance(500);

    expect(getPlayedMs(phone)).toBeGreaterThan(2000 - MAX_CATCH_UP_MS);
  });

  test('plays again after an idle period, with the same audio context', async () => {
    const phone = await startPhone();
    for (let index = 0; index < 2; index += 1) {
      await phone.receiveSpeech(200, receivedPacket);
      phone.endSpeech();
      await phone.advance(5000);
    }

    expect({ playedMs: getPlayedMs(phone), contextCount: phone.audio.state.contextCount }).toEqual({
      playedMs: 400,
      contextCount: 1,
    });
  });

  test('other audio ducks during speech, then recovers', async () => {
    const phone = await startPhone();

    await phone.receiveSpeech(200, receivedPacket);
    expect(phone.isDucking()).toBe(true);

    phone.endSpeech();
    await phone.advance(4000);
    expect(phone.isDucking()).toBe(false);
  });

  test('stops the audio engine off duty', async () => {
    const phone = await startPhone();
    await phone.receiveSpeech(200, receivedPacket);

    await phone.updateSettings({ onDuty: false });
    await phone.advance(4000);

    expect(phone.audio.state).toMatchObject({ isRunning: false, isSessionActive: false });
  });
});

describe('phone call', () => {
  test('releases the floor and closes the microphone', async () => {
    const phone = await startPhone();
    phone.runtime.radio.press('screen');
    await phone.advance(200);

    phone.setPhoneCall(true);
    await phone.advance(200);

    expect(phone.countSentEvents('floor.release')).toBe(1);
    expect(phone.audio.state.isRecording).toBe(false);
  });

  test('pauses reception', async () => {
    const phone = await startPhone();

    phone.setPhoneCall(true);
    await phone.receiveSpeech(500, receivedPacket);

    expect(getPlayedMs(phone)).toBe(0);
  });

  test('reception resumes within 2 s of its end, and transmission does not', async () => {
    const phone = await startPhone();
    phone.runtime.radio.press('headset', { mode: 'toggle' });
    await phone.advance(200);
    phone.setPhoneCall(true);
    await phone.advance(5000);

    phone.setPhoneCall(false);
    await phone.receiveSpeech(2000, receivedPacket);

    expect(getPlayedMs(phone)).toBeGreaterThan(1000);
    expect(phone.countSentEvents('floor.request')).toBe(1);
  });
});

describe('route', () => {
  async function startWithHeadset(audioRoute) {
    const phone = installPhone();
    phone.setBluetoothHeadset(true);
    return startPhone({ phone, settings: { audioRoute } });
  }

  test('input follows the headset', async () => {
    const phone = await startWithHeadset('speaker');
    expect(phone.isHeadsetInput()).toBe(false);

    await phone.updateSettings({ audioRoute: 'bluetooth' });

    expect(phone.isHeadsetInput()).toBe(true);
  });

  test('a lost headset falls back to the speaker, with a toast', async () => {
    const phone = await startWithHeadset('bluetooth');

    phone.setBluetoothHeadset(false);
    await phone.advance(0);

    expect(phone.runtime.device.audioRoute.getSnapshot().route).toBe('speaker');
    expect(phone.getToastMessages()).toEqual(['Headset disconnected. Using the speaker.']);
  });

  test('a headset that returns is used again', async () => {
    const phone = await startWithHeadset('bluetooth');
    phone.setBluetoothHeadset(false);
    await phone.advance(0);

    phone.setBluetoothHeadset(true);
    await phone.advance(0);

    expect(phone.isHeadsetInput()).toBe(true);
  });

  test('the route survives a reconnect', async () => {
    const phone = await startWithHeadset('bluetooth');

    phone.adapters.socket.current.drop();
    await phone.advance(1200);
    await phone.acceptSocket();

    expect(phone.runtime.radio.getSnapshot().connection).toBe('online');
    expect(phone.isHeadsetInput()).toBe(true);
  });
});

test('with the screen off, a 30 s transmission is sent and another is played', async () => {
  const phone = await startPhone({ settings: { pttKeyCode: 85, lockedScreenTalk: true } });
  phone.appState.setActive(false);

  phone.device.clickMediaKey(85);
  await phone.advance(30_000);
  phone.device.clickMediaKey(85);
  await phone.advance(200);
  await phone.receiveSpeech(30_000, receivedPacket);
  phone.endSpeech();
  await phone.advance(500);

  expect(phone.getSentPackets().length).toBeGreaterThanOrEqual(1500);
  expect(getPlayedMs(phone)).toBeGreaterThan(30_000 - MAX_CATCH_UP_MS);
  expect(phone.adapters.socket.openCount).toBe(1);
});
