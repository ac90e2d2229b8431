import fc from 'fast-check';

import { FRAME_MS } from '~/audio/audio-format';
import { createPlayer } from '~/audio/player';

import { createFakeClock } from '../fakes/clock';
import { buildPacket, CONCEALED_SAMPLE, createFakeCodec } from '../fakes/codec';
import { createFakePlayback } from '../fakes/playback';
import { getLabels } from '../helpers/create-test-radio';

const STEP_MS = 2;
/** Labels this large are all equally loud, so none of them counts as a pause. */
const FIRST_LABEL = 100_000;

function createTestPlayer() {
  const adapters = { playback: createFakePlayback(), codec: createFakeCodec(), clock: createFakeClock(0) };
  const player = createPlayer({ ...adapters, onLevel() {} });
  player.startStream();
  return { ...adapters, player };
}

/**
 * Plays a stream whose frame `seq` is sent at `seq * 20` ms and delayed by `networkDelaysMs[seq]`, in
 * order as over TCP. Returns each played frame with the time from sending to playing.
 */
function simulateStream(networkDelaysMs, { isPause = () => false } = {}) {
  const { player, playback, clock } = createTestPlayer();
  const played = [];
  let concealedMs = 0;
  let nextSeq = 0;
  while (nextSeq < networkDelaysMs.length || playback.getQueuedMs() > 0) {
    while (nextSeq * FRAME_MS + networkDelaysMs[nextSeq] <= clock.now()) {
      player.pushMessage({
        seq: nextSeq,
        packets: [buildPacket(isPause(nextSeq) ? 0 : FIRST_LABEL + nextSeq)],
      });
      nextSeq += 1;
      if (nextSeq === networkDelaysMs.length) player.finishStream(null);
    }
    const [sample] = playback.render(STEP_MS);
    const seq = sample - FIRST_LABEL;
    if (sample === CONCEALED_SAMPLE) concealedMs += STEP_MS;
    if (seq >= 0 && seq !== played.at(-1)?.seq) {
      played.push({ seq, playedAtMs: clock.now(), latencyMs: clock.now() - seq * FRAME_MS });
    }
    clock.advance(STEP_MS);
  }
  return { played, concealedRatio: concealedMs / FRAME_MS / networkDelaysMs.length };
}

const buildDelays = (length, getDelayMs) => Array.from({ length }, (_, seq) => getDelayMs(seq));
const isPause = (seq) => seq % 50 >= 40;
const getMaxLatencyMs = (frames) => Math.max(...frames.map(({ latencyMs }) => latencyMs));

test('settles at a small delay on a steady link', () => {
  const { played, concealedRatio } = simulateStream(Array(200).fill(0), { isPause });

  expect(concealedRatio).toBe(0);
  expect(played.at(-1).latencyMs).toBeLessThanOrEqual(30);
});

test('conceals under 1% and adds under 60 ms on two links of 25 ± 10 ms', () => {
  const linkDelaysMs = fc.sample(fc.noBias(fc.integer({ min: 15, max: 35 })), { seed: 7, numRuns: 3000 });
  const delaysMs = buildDelays(1500, (seq) => linkDelaysMs[2 * seq] + linkDelaysMs[2 * seq + 1]);

  const { played, concealedRatio } = simulateStream(delaysMs, { isPause });

  expect(concealedRatio).toBeLessThan(0.01);
  expect(getMaxLatencyMs(played)).toBeLessThan(50 + 60);
});

test('grows its delay until recurring 120 ms spikes no longer cause concealment', () => {
  const { concealedRatio } = simulateStream(
    buildDelays(1500, (seq) => (seq % 50 === 25 ? 120 : 0)),
    { isPause },
  );

  expect(concealedRatio).toBeLessThan(0.01);
});

test('after a 3 s stall, latency is under 500 ms within 2 s, even without a pause in the speech', () => {
  const stallEndMs = 1000 + 3000;

  const { played } = simulateStream(buildDelays(400, (seq) => (seq === 50 ? 3000 : 0)));

  const laterFrames = played.filter(({ playedAtMs }) => playedAtMs >= stallEndMs + 2000);
  expect(laterFrames.length).toBeGreaterThan(90);
  expect(getMaxLatencyMs(laterFrames)).toBeLessThan(500);
});

test('plays all of a 600 ms backlog from before the grant, and catches up in the pauses', () => {
  const { played } = simulateStream(
    buildDelays(400, (seq) => (seq === 0 ? 600 : 0)),
    { isPause },
  );

  expect(played).toHaveLength(320);
  expect(played.at(-1).latencyMs).toBeLessThan(60);
});

test('removes a 200 ms backlog within 2 s of voiced speech, without skipping a frame', () => {
  const { played } = simulateStream(buildDelays(110, (seq) => (seq === 0 ? 200 : 0)));

  expect(played).toHaveLength(110);
  expect(played.at(-1).latencyMs).toBeLessThan(60);
});

test('plays a burst at the start of a stream without adding the target delay to it', () => {
  const { played } = simulateStream(buildDelays(20, (seq) => (seq === 0 ? 60 : 0)));

  expect(played[0].latencyMs).toBeLessThanOrEqual(60 + 10);
});

test('delays the first frame of a punctual stream by the initial target', () => {
  const { played } = simulateStream(Array(20).fill(0));

  expect(played[0].latencyMs).toBe(40);
});

describe('after 120 ms spikes have raised the target delay', () => {
  function startStreamAfterSpikes() {
    const testPlayer = createTestPlayer();
    for (let seq = 0; seq < 100; seq += 1) {
      testPlayer.clock.advance(seq % 6 === 5 ? 120 : 0);
      testPlayer.player.pushMessage({ seq, packets: [buildPacket(1)] });
    }
    testPlayer.player.startStream();
    return testPlayer;
  }

  test('a new transmission starts with that delay', () => {
    const { player, playback } = startStreamAfterSpikes();

    player.pushMessage({ seq: 0, packets: [buildPacket(2)] });

    expect(getLabels(playback.render(100))).toEqual([]);
  });

  test('a transmission that is joined late starts after 40 ms', () => {
    const { player, playback } = startStreamAfterSpikes();

    player.pushMessage({ seq: 500, packets: [buildPacket(2)] });

    expect(getLabels(playback.render(40 + FRAME_MS))).toEqual([2]);
  });
});

test('conceals the frames that the server dropped', () => {
  const { player, playback } = createTestPlayer();

  player.pushMessage({ seq: 0, packets: [buildPacket(1)] });
  player.pushMessage({ seq: 3, packets: [buildPacket(2)] });
  player.finishStream(null);

  expect(playback.render(200).filter((sample) => sample === CONCEALED_SAMPLE)).toHaveLength(2 * 320);
});

test('conceals an invalid packet and continues', () => {
  const { player, playback } = createTestPlayer();

  player.pushMessage({ seq: 0, packets: [Uint8Array.of(0xff), buildPacket(1)] });
  player.finishStream(null);

  expect(getLabels(playback.render(200))).toEqual([CONCEALED_SAMPLE, 1]);
});

test('falls silent after 100 ms of concealment', () => {
  const { player, playback } = createTestPlayer();

  player.pushMessage({ seq: 0, packets: [buildPacket(1)] });

  expect(playback.render(2000).filter((sample) => sample === CONCEALED_SAMPLE)).toHaveLength(5 * 320);
});

test('under any delays, frames play in order, at most once, and the last one is heard', () => {
  const delayMs = fc.oneof({ weight: 20, arbitrary: fc.nat(60) }, { weight: 1, arbitrary: fc.nat(1500) });
  fc.assert(
    fc.property(fc.array(delayMs, { minLength: 1, maxLength: 120, size: 'max' }), (delaysMs) => {
      const seqs = simulateStream(delaysMs).played.map(({ seq }) => seq);

      expect(seqs.every((seq, index) => index === 0 || seq > seqs[index - 1])).toBe(true);
      expect(seqs.at(-1)).toBe(delaysMs.length - 1);
    }),
    { seed: 7, numRuns: 100 },
  );
});
