import { FLOOR_REQUEST_TIMEOUT_MS, NOTICE_DURATION_MS } from '~/realtime/transmitter';

import { createFakeMicrophone } from '../fakes/microphone';
import { buildFrame, createTestRadio } from '../helpers/create-test-radio';
import { flushPromises } from '../helpers/flush';

describe('speech is never clipped', () => {
  test('capture starts at the press, before the grant', async () => {
    const device = await createTestRadio();

    await device.press();

    expect(device.microphone.isCapturing()).toBe(true);
    expect(device.getState()).toBe('requesting');
  });

  test('sends the speech from before the grant, without its leading silence', async () => {
    const device = await createTestRadio();
    await device.press();
    device.speak(200, 0);
    device.speak(40, 0.25);

    device.getSocket().answerFloorRequest();

    expect(device.getSentLabels()).toEqual([0, 0, 0.25, 0.25]);
  });

  test('sends a short utterance that ended before the grant arrived', async () => {
    const device = await createTestRadio();
    await device.press();
    device.speak(40, 0.25);
    await device.release();

    device.getSocket().answerFloorRequest();

    expect(device.getSentLabels()).toEqual([0.25, 0.25, 0]);
    expect(device.getSentEvents('floor.release')).toHaveLength(1);
  });

  test('sends a partly filled last frame before it releases the floor', async () => {
    const device = await createTestRadio();
    await device.startTransmission();
    device.microphone.emitSamples(new Float32Array(50).fill(0.75));
    const send = jest.spyOn(device.getSocket(), 'send');

    await device.release();

    expect(device.getSentLabels()).toEqual([0.5, 0.75]);
    expect(JSON.parse(send.mock.lastCall[0]).type).toBe('floor.release');
  });

  test('sends the samples that the microphone delivers while it stops', async () => {
    const device = await createTestRadio();
    await device.startTransmission();
    const { stop } = device.microphone;
    device.microphone.stop = () => {
      device.microphone.emitSamples(buildFrame(0.75));
      return stop();
    };

    await device.release();

    expect(device.getSentLabels()).toContain(0.75);
  });

  test('with a 500 ms microphone start-up, the tone waits for capture and all later speech is sent', async () => {
    const device = await createTestRadio();
    await device.press();
    device.getSocket().answerFloorRequest();
    device.clock.advance(500);
    expect(device.getToneNames()).toEqual([]);

    device.speak(60, 0.25);

    expect(device.getToneNames()).toEqual(['granted']);
    expect(device.getSentLabels()).toEqual([0.25, 0.25, 0.25]);
  });

  test('no sample carries over into the next transmission', async () => {
    const device = await createTestRadio();
    await device.startTransmission();
    device.microphone.emitSamples(new Float32Array(300).fill(0.75));
    device.radio.release('screen');

    await device.press();
    device.getSocket().answerFloorRequest({ streamId: 2 });
    device.getSocket().sentAudio.length = 0;
    device.speak(20, 0.25);

    expect(device.getSentLabels()).toEqual([0.25]);
    expect(device.getSocket().sentAudio).toMatchObject([{ streamId: 2, seq: 0 }]);
  });

  test('data saver batches three frames per message and flushes the remainder', async () => {
    const device = await createTestRadio({ dataSaver: true });
    await device.startTransmission();
    device.speak(60);

    await device.release();

    expect(device.getSocket().sentAudio.map(({ seq, packets }) => [seq, packets.length])).toEqual([
      [0, 3],
      [3, 2],
    ]);
  });
});

describe('a busy floor', () => {
  async function pressOnBusyChannel() {
    const device = await createTestRadio();
    await device.press();
    device.speak(60);
    device.getSocket().answerFloorRequest({ type: 'floor.busy', holderId: 'luis' });
    await flushPromises();
    return device;
  }

  test('discards the captured frames and stops the microphone', async () => {
    const device = await pressOnBusyChannel();

    expect(device.getSentLabels()).toEqual([]);
    expect(device.microphone.isCapturing()).toBe(false);
  });

  test('gives the error cue and a notice that expires', async () => {
    const device = await pressOnBusyChannel();
    expect([device.getState(), device.getToneNames(), device.haptics.played]).toEqual([
      'busy',
      ['error'],
      ['error'],
    ]);

    device.clock.advance(NOTICE_DURATION_MS);

    expect(device.getState()).toBe('idle');
  });

  test('needs a new press, even when the held key repeats after the floor is free', async () => {
    const device = await pressOnBusyChannel();
    device.startIncomingStream().end();

    await device.press();

    expect(device.getSentEvents('floor.request')).toHaveLength(1);
  });
});

describe('a transmission that ends early says why', () => {
  test.each([
    [{ reason: 'time_limit' }, { reason: 'timeLimit' }],
    [{ reason: 'heartbeat_timeout' }, { reason: 'cutOff' }],
    [
      { reason: 'preempted', preemptedBy: 'maya', preemptedByKind: 'broadcast' },
      { reason: 'preempted', userId: 'maya', kind: 'broadcast' },
    ],
  ])('release by the server with %j', async (release, expectedNotice) => {
    const device = await createTestRadio();
    await device.startTransmission();

    device.getSocket().receive({ type: 'floor.released', channelKey: 'yard', streamId: 1, ...release });

    expect(device.radio.getSnapshot()).toMatchObject({ notice: expectedNotice, transmit: { phase: 'idle' } });
  });

  test('a dropped socket', async () => {
    const device = await createTestRadio();
    await device.startTransmission();

    device.getSocket().drop();
    await flushPromises();

    expect(device.radio.getSnapshot().notice.reason).toBe('cutOff');
    expect(device.microphone.isCapturing()).toBe(false);
  });

  test('lost access to the channel', async () => {
    const device = await createTestRadio();
    await device.startTransmission();

    device.getSocket().receive({ type: 'left', channelKey: 'yard', reason: 'access_lost' });

    expect(device.getState()).toBe('cutOff');
  });

  test('an unanswered request', async () => {
    const device = await createTestRadio();
    await device.press();

    device.clock.advance(FLOOR_REQUEST_TIMEOUT_MS);

    expect(device.getState()).toBe('cutOff');
  });

  test('a refused request', async () => {
    const device = await createTestRadio();
    await device.press('screen', { target: { channelKey: 'broadcast' } });

    device.getSocket().answerFloorRequest({ type: 'error', code: 'premium_required' });

    expect(device.radio.getSnapshot().notice).toMatchObject({ reason: 'refused', code: 'premium_required' });
  });

  test('a microphone that cannot start, which also returns the floor', async () => {
    const device = await createTestRadio();
    device.microphone.start = () => Promise.reject(new Error('device is in use'));

    await device.press();

    expect(device.getState()).toBe('microphoneFailed');
    expect(device.getSentEvents('floor.release')).toHaveLength(1);
  });
});

describe('the time limit', () => {
  test('warns once at 55 s', async () => {
    const device = await createTestRadio();
    await device.startTransmission();
    device.getSocket().send = () => device.getSocket().receive({ type: 'heartbeat' });
    device.speak(54_960);
    expect(device.getState()).toBe('transmitting');

    device.speak(1000);

    expect(device.getState()).toBe('endingSoon');
    expect(device.haptics.played).toEqual(['granted', 'warning']);
  });

  test.each(['hold', 'toggle'])('ends a transmission in %s mode at 60 s', async (talkMode) => {
    const device = await createTestRadio({ talkMode });
    await device.startTransmission('headset');

    for (let second = 0; second < 61; second += 1) {
      device.speak(1000);
      device.getSocket().receive({ type: 'heartbeat' });
    }

    expect(device.getSentLabels()).toHaveLength(3000);
    expect(device.getState()).toBe('timeLimit');
  });
});

describe('the microphone permission', () => {
  const createDevice = (options) =>
    createTestRadio({ adapters: { microphone: createFakeMicrophone(options) } });

  test('is requested at the first press, which then continues', async () => {
    const device = await createDevice({ permission: 'undetermined' });

    await device.startTransmission();

    expect(device.getState()).toBe('transmitting');
  });

  test('refused at the prompt, disables the button without a floor request', async () => {
    const device = await createDevice({ permission: 'undetermined', promptAnswer: 'denied' });

    await device.press();

    expect(device.getState()).toBe('microphoneDenied');
    expect(device.getSentEvents('floor.request')).toEqual([]);
  });

  test('granted after the button was released, starts nothing', async () => {
    const device = await createDevice({ permission: 'undetermined' });

    device.radio.press('screen');
    await device.release();

    expect(device.getSentEvents('floor.request')).toEqual([]);
  });

  test('is not needed to listen', async () => {
    const device = await createDevice({ permission: 'denied' });

    device.startIncomingStream().send(1);

    expect(device.renderLabels(60)).toEqual([1]);
  });
});

test("a grant to the user's other device is not taken for this one", async () => {
  const device = await createTestRadio();
  await device.press();
  device.speak(20);

  device.startIncomingStream({ holderId: 'me' });

  expect(device.getSentLabels()).toEqual([]);
});

test('gives no tone and no haptic when both are switched off', async () => {
  const device = await createTestRadio({ tonesOn: false, hapticsOn: false });

  await device.startTransmission();

  expect([device.playback.tones, device.haptics.played]).toEqual([[], []]);
});

test('audio frames report their level without changing the snapshot', async () => {
  const device = await createTestRadio();
  await device.startTransmission();
  const [onSnapshot, onLevel] = [jest.fn(), jest.fn()];
  device.radio.subscribe(onSnapshot);
  device.radio.subscribeLevel(onLevel);

  device.speak(2000);

  expect(onSnapshot).not.toHaveBeenCalled();
  expect(onLevel).toHaveBeenCalledTimes(100);
});
