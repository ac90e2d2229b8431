import { IDLE_HEARTBEAT_INTERVAL_MS } from '~/realtime/connection';

import { createFakeClock } from '../fakes/clock';
import { createTestRadio } from '../helpers/create-test-radio';
import { flushPromises } from '../helpers/flush';

describe('with timers frozen', () => {
  const createFrozenDevice = () =>
    createTestRadio({ tonesOn: false, adapters: { clock: { ...createFakeClock(), setTimeout: () => 0 } } });

  test('a 30 s transmission is sent, with a heartbeat every second', async () => {
    const device = await createFrozenDevice();

    await device.startTransmission('headset');
    device.speak(29_980);
    await device.release('headset');

    expect(device.getSentLabels().filter((label) => label === 0.5)).toHaveLength(1500);
    expect(device.getSentEvents('heartbeat')).toHaveLength(30);
    expect(device.getSentEvents('floor.release')).toHaveLength(1);
  });

  test('a 30 s transmission is played in full', async () => {
    const device = await createFrozenDevice();
    const sentLabels = Array.from({ length: 1500 }, (_, index) => 1000 + index);
    const stream = device.startIncomingStream();

    const playedLabels = sentLabels.flatMap((label) => {
      stream.send(label);
      device.clock.advance(20);
      return device.renderLabels(20);
    });
    stream.end();
    playedLabels.push(...device.renderLabels(200));

    expect([...new Set(playedLabels)]).toEqual(sentLabels);
  });
});

describe('while idle after talking and listening', () => {
  async function createIdleDevice() {
    const device = await createTestRadio();
    await device.startTransmission();
    await device.release();
    const stream = device.startIncomingStream();
    stream.send(1);
    stream.end();
    device.playback.render(500);
    return device;
  }

  test('no capture, codec or playback is running', async () => {
    const { microphone, codec, playback, audioSession } = await createIdleDevice();

    expect(microphone.isCapturing()).toBe(false);
    expect(codec.getOpenCount()).toBe(0);
    expect(playback.getQueuedMs()).toBe(0);
    expect(audioSession.status.isVoiceActive).toBe(false);
  });

  test('the only timer is the slow heartbeat', async () => {
    const device = await createIdleDevice();
    const setTimeout = jest.spyOn(device.clock, 'setTimeout');

    device.clock.advance(IDLE_HEARTBEAT_INTERVAL_MS - 100);

    expect(setTimeout).not.toHaveBeenCalled();
    expect(device.clock.getTimerCount()).toBe(1);
  });
});

test('other audio is ducked only while speech plays', async () => {
  const device = await createTestRadio();

  const stream = device.startIncomingStream();
  expect(device.audioSession.status.isVoiceActive).toBe(true);
  stream.end();

  expect(device.audioSession.status.isVoiceActive).toBe(false);
});

describe('a phone call', () => {
  test('releases the floor, and transmission does not resume after it', async () => {
    const device = await createTestRadio({ talkMode: 'toggle' });
    await device.startTransmission();

    device.audioSession.setInterrupted(true);
    expect(device.getState()).toBe('phoneCall');
    device.audioSession.setInterrupted(false);
    await flushPromises();

    expect(device.getSentEvents('floor.release')).toHaveLength(1);
    expect([device.getState(), device.microphone.isCapturing()]).toEqual(['idle', false]);
  });

  test('pauses reception, which resumes with the next frame after it', async () => {
    const device = await createTestRadio();
    const stream = device.startIncomingStream();
    stream.send(1);

    device.audioSession.setInterrupted(true);
    stream.send(2);
    device.audioSession.setInterrupted(false);
    stream.send(3);

    expect(device.renderLabels(60)).toEqual([3]);
  });
});
