import fc from 'fast-check';

import { buildFrame, createTestRadio } from '../helpers/create-test-radio';
import { flushPromises } from '../helpers/flush';

const SOURCES = ['screen', 'headset'];

/** A server with one floor, whose answers wait until the test delivers them. */
function attachServer(socket, violations) {
  const answers = [];
  let floor = null;
  let lastStreamId = 0;
  const nextSeqByStreamId = new Map();

  function releaseFloor(reason) {
    if (floor) answers.push({ type: 'floor.released', ...floor, reason });
    floor = null;
  }

  function handleEvent({ type, channelKey, requestId }) {
    if (type === 'heartbeat') socket.receive({ type });
    if (type === 'floor.release') releaseFloor('released');
    if (type !== 'floor.request') return;
    if (floor) violations.push('requested the floor while holding it');
    if (server.isBusy) return answers.push({ type: 'floor.busy', channelKey, requestId });
    floor = { channelKey, streamId: ++lastStreamId };
    nextSeqByStreamId.set(floor.streamId, 0);
    answers.push({
      type: 'floor.granted',
      ...floor,
      requestId,
      isOwn: true,
      grantedAt: 0,
      expiresAt: 60_000,
    });
  }

  function handleAudio({ streamId, seq, packets }) {
    if (nextSeqByStreamId.get(streamId) !== seq)
      violations.push(`sent seq ${seq} of stream ${streamId} out of order`);
    nextSeqByStreamId.set(streamId, seq + packets.length);
  }

  socket.sentEvents = { push: handleEvent };
  socket.sentAudio = { push: handleAudio };
  const server = {
    isBusy: false,
    releaseFloor,
    holdsFloor: () => floor !== null,
    deliverAnswer: () => answers.length > 0 && socket.receive(answers.shift()),
  };
  return server;
}

const STEPS = {
  pressScreen: ({ radio }) => radio.press('screen'),
  pressHeadset: ({ radio }) => radio.press('headset'),
  releaseScreen: ({ radio }) => radio.release('screen'),
  releaseHeadset: ({ radio }) => radio.release('headset'),
  captureFrame: ({ microphone }) => microphone.emitSamples(buildFrame(0.5)),
  flushPromises,
  advanceClock: ({ clock }) => clock.advance(1600),
  deliverAnswer: (device, server) => server.deliverAnswer(),
  toggleBusy: (device, server) => (server.isBusy = !server.isBusy),
  preempt: (device, server) => server.releaseFloor('preempted'),
  interrupt: ({ audioSession }) => [true, false].forEach((value) => audioSession.setInterrupted(value)),
};
const FREQUENT_STEPS = ['captureFrame', 'flushPromises', 'deliverAnswer'];
const stepNames = fc.oneof(fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom(...FREQUENT_STEPS));

test('any order of inputs and answers keeps the protocol, and ends with the floor and microphone released', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepNames, { maxLength: 60, size: 'max' }),
      fc.boolean(),
      async (names, dataSaver) => {
        const device = await createTestRadio({ dataSaver });
        const violations = [];
        const server = attachServer(device.getSocket(), violations);

        for (const name of names) {
          const result = STEPS[name](device, server);
          if (name === 'flushPromises') await result;
        }
        SOURCES.forEach((source) => device.radio.release(source));
        await flushPromises();
        names.forEach(server.deliverAnswer);
        await flushPromises();

        expect({
          violations,
          phase: device.radio.getSnapshot().transmit.phase,
          holdsFloor: server.holdsFloor(),
          isCapturing: device.microphone.isCapturing(),
          openCodecCount: device.codec.getOpenCount(),
        }).toEqual({
          violations: [],
          phase: 'idle',
          holdsFloor: false,
          isCapturing: false,
          openCodecCount: 0,
        });
      },
    ),
    { seed: 7, numRuns: 500 },
  ));
