import { getTone } from '~/audio/tones';
import { REPLY_WINDOW_MS } from '~/realtime/reply-target';

import { createFakeCodec } from '../fakes/codec';
import { createFakePlayback } from '../fakes/playback';
import { createTestRadio } from '../helpers/create-test-radio';
import { flushPromises } from '../helpers/flush';

const STREAMS_BY_PRIORITY = [
  { channelKey: 'south', kind: 'sos' },
  { channelKey: 'broadcast', kind: 'broadcast' },
  { channelKey: 'call', kind: 'adminCall' },
  { channelKey: 'call', kind: 'normal' },
  { channelKey: 'yard', kind: 'normal' },
  { channelKey: 'north', kind: 'normal' },
];
const PRIORITY_PAIRS = STREAMS_BY_PRIORITY.flatMap((higher, index) =>
  STREAMS_BY_PRIORITY.slice(index + 1).map((lower) => [higher, lower]),
).filter(([higher, lower]) => higher.channelKey !== lower.channelKey);

const createScanningDevice = (options) =>
  createTestRadio({ scanChannelKeys: ['north', 'south'], tonesOn: false, ...options });
const getReplays = (device) => device.radio.getSnapshot().replays;

function receiveTransmission(device, labels, options) {
  const stream = device.startIncomingStream(options);
  stream.send(...labels);
  stream.end();
  return device.renderLabels(1000);
}

describe('playback priority', () => {
  test.each(PRIORITY_PAIRS)('%j silences %j', async (higher, lower) => {
    const device = await createScanningDevice();
    device.radio.setDirectSession({ id: 'call' });
    const lowerStream = device.startIncomingStream(lower);
    lowerStream.send(1);

    device.startIncomingStream(higher).send(2);
    lowerStream.send(3);

    expect(device.renderLabels(60)).toEqual([2]);
  });

  test('of two scanned channels the first plays, and the second is marked missed', async () => {
    const device = await createScanningDevice();
    const first = device.startIncomingStream({ channelKey: 'south' });
    const second = device.startIncomingStream({ channelKey: 'north' });

    second.send(2);
    first.send(1);
    [second, first].forEach((stream) => stream.end());

    expect(device.renderLabels(200)).toEqual([1]);
    expect(getReplays(device)).toMatchObject([
      { channelKey: 'south', isMissed: false },
      { channelKey: 'north', isMissed: true },
    ]);
  });

  test('the rest of a lower stream plays after the higher one ends', async () => {
    const device = await createScanningDevice();
    const selected = device.startIncomingStream();
    const scanned = device.startIncomingStream({ channelKey: 'north' });
    selected.send(1);
    scanned.send(2);

    selected.end();
    scanned.send(3);

    expect(device.renderLabels(60)).toEqual([1, 3]);
  });

  test.each([
    [{ channelKey: 'north' }, []],
    [{ channelKey: 'north', kind: 'sos' }, [1]],
  ])('during an own transmission, %j plays %j', async (options, expectedLabels) => {
    const device = await createScanningDevice();
    await device.startTransmission();

    expect(receiveTransmission(device, [1], options)).toEqual(expectedLabels);
  });

  test('a press on a busy channel does not interrupt the speaker', async () => {
    const device = await createScanningDevice();
    const stream = device.startIncomingStream();
    stream.send(1);

    await device.press();
    stream.send(2);
    device.getSocket().answerFloorRequest({ type: 'floor.busy' });

    expect(device.renderLabels(60)).toEqual([1, 2]);
  });

  test('off duty, a broadcast is silent and can be replayed', async () => {
    const device = await createScanningDevice({ onDuty: false });
    expect(receiveTransmission(device, [1], { channelKey: 'broadcast', kind: 'broadcast' })).toEqual([]);

    device.radio.playReplay(getReplays(device)[0].id);

    expect(device.renderLabels(100)).toEqual([1]);
  });
});

test('the end beep follows the last frame', async () => {
  const device = await createTestRadio();
  const enqueue = jest.spyOn(device.playback, 'enqueue');

  receiveTransmission(device, [1, 2]);

  expect(enqueue.mock.calls.slice(-2)).toEqual([[new Float32Array(320).fill(2)], [getTone('received')]]);
});

test('blocked audio shows as such, and plays after the tap', async () => {
  const device = await createTestRadio({ adapters: { playback: createFakePlayback({ isBlocked: true }) } });
  const stream = device.startIncomingStream();
  stream.send(1);
  expect(device.getState()).toBe('audioBlocked');

  await device.radio.unblockAudio();
  stream.send(2);

  expect([device.getState(), device.renderLabels(60)]).toEqual(['receiving', [2]]);
});

test('a codec that failed to load shows as blocked audio, and the tap loads it again', async () => {
  const codec = { ...createFakeCodec(), load: () => Promise.reject(new Error('download failed')) };
  const device = await createScanningDevice({ adapters: { codec } });
  expect(device.getState()).toBe('audioBlocked');

  codec.load = async () => {};
  await device.radio.unblockAudio();

  expect(receiveTransmission(device, [1])).toEqual([1]);
});

describe('replay', () => {
  test('plays a missed transmission in full and clears its marker', async () => {
    const device = await createScanningDevice();
    const labels = Array.from({ length: 30 }, (_, index) => index + 1);
    const selected = device.startIncomingStream();
    receiveTransmission(device, labels, { channelKey: 'north' });
    selected.end();

    device.radio.playReplay(getReplays(device)[0].id);

    expect(device.renderLabels(1000)).toEqual(labels);
    expect(device.radio.getSnapshot()).toMatchObject({
      receiving: null,
      replays: [{ isMissed: false, durationMs: 600 }],
    });
  });

  test('keeps the last 20 transmissions, newest first', async () => {
    const device = await createScanningDevice();

    for (let index = 1; index <= 22; index += 1)
      receiveTransmission(device, [1], { holderId: `user${index}` });

    const speakerIds = getReplays(device).map(({ speakerId }) => speakerId);
    expect([speakerIds.length, speakerIds[0], speakerIds.at(-1)]).toEqual([20, 'user22', 'user3']);
  });

  test('gives way to live speech', async () => {
    const device = await createScanningDevice();
    receiveTransmission(device, Array(30).fill(1));
    device.radio.playReplay(getReplays(device)[0].id);

    expect(receiveTransmission(device, [2])).toEqual([2]);
  });

  test('does not interrupt SOS audio', async () => {
    const device = await createScanningDevice();
    receiveTransmission(device, [1]);
    device.startIncomingStream({ kind: 'sos' }).send(2);

    device.radio.playReplay(getReplays(device)[0].id);

    expect(device.renderLabels(60)).toEqual([2]);
  });

  test('is forgotten at sign-out', async () => {
    const device = await createScanningDevice();
    receiveTransmission(device, [1]);

    device.reconfigure({ endpoint: null });

    expect(getReplays(device)).toEqual([]);
  });
});

describe('"Reply to"', () => {
  const getReplyTarget = (device) => device.radio.getSnapshot().replyTarget;

  test('lasts 5 s after scanned speech', async () => {
    const device = await createScanningDevice();

    receiveTransmission(device, [1], { channelKey: 'north' });
    expect(getReplyTarget(device)).toEqual({ channelKey: 'north', speakerId: 'luis' });
    device.clock.advance(REPLY_WINDOW_MS);

    expect(getReplyTarget(device)).toBeNull();
  });

  test('is not offered for the selected channel', async () => {
    const device = await createScanningDevice();

    receiveTransmission(device, [1]);

    expect(getReplyTarget(device)).toBeNull();
  });

  test('stays while the reply is being sent', async () => {
    const device = await createScanningDevice();
    receiveTransmission(device, [1], { channelKey: 'north' });
    await device.startTransmission('screen', { target: getReplyTarget(device) });

    device.clock.advance(REPLY_WINDOW_MS);

    expect(getReplyTarget(device)).not.toBeNull();
  });
});

test('an alarm repeats until it is stopped, even with tones off', async () => {
  const device = await createTestRadio({ tonesOn: false });

  const stopAlarm = device.radio.startAlarm('sos');
  device.clock.advance(3000);
  stopAlarm();
  device.clock.advance(3000);

  expect(device.getToneNames()).toEqual(['sos', 'sos', 'sos']);
});

test('an alarm is silent while the microphone is open', async () => {
  const device = await createTestRadio({ tonesOn: false });
  await device.startTransmission();

  device.radio.startAlarm('sos');

  expect(device.getToneNames()).toEqual([]);
});

test('the microphone test plays the recording back and sends nothing', async () => {
  const device = await createTestRadio();
  const result = device.radio.startMicrophoneTest();
  await flushPromises();

  device.speak(3000, 0.5);

  expect(await result).toEqual({ peakLevel: 1 });
  expect([device.renderLabels(4000), device.getSentLabels()]).toEqual([[0.5], []]);
});
