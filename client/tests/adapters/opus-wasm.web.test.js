import { readFileSync } from 'node:fs';

import { instantiateOpus } from '~/adapters/opus-wasm.web';
import { FRAME_SAMPLES, SAMPLE_RATE, STREAM_PROFILES } from '~/audio/audio-format';
import { createOutgoingStream } from '~/audio/outgoing-stream';
import { getRms } from '~/audio/signal-level';

const DURATION_SEC = 5;
/** A masked WebSocket frame of under 126 bytes. */
const WEBSOCKET_HEADER_BYTES = 6;

/** A voiced sound without pauses: a 140 Hz pitch with vibrato and 12 harmonics. */
function getVoicedSample(sampleIndex) {
  const timeSec = sampleIndex / SAMPLE_RATE;
  const phase = 2 * Math.PI * 140 * timeSec + 4 * Math.sin(2 * Math.PI * 3 * timeSec);
  let sample = 0;
  for (let harmonic = 1; harmonic <= 12; harmonic += 1) sample += Math.sin(harmonic * phase) / harmonic;
  return 0.15 * sample;
}

const frames = Array.from({ length: (DURATION_SEC * SAMPLE_RATE) / FRAME_SAMPLES }, (_, frameIndex) =>
  Float32Array.from({ length: FRAME_SAMPLES }, (__, index) =>
    getVoicedSample(frameIndex * FRAME_SAMPLES + index),
  ),
);

let codec;
beforeAll(async () => {
  codec = await instantiateOpus(readFileSync(require.resolve('@evan/opus/wasm/opus.wasm')));
});

function transcodeFrames(inputFrames, decoder = codec.createDecoder()) {
  const encoder = codec.createEncoder(STREAM_PROFILES.standard);
  return inputFrames.flatMap((frame) => [...decoder.decode(encoder.encode(frame))]);
}

test('a round trip preserves the waveform', () => {
  const input = frames.slice(10, 30).flatMap((frame) => [...frame]);
  const output = transcodeFrames(frames.slice(0, 32)).slice(10 * FRAME_SAMPLES);

  const correlations = Array.from({ length: 160 }, (_, lag) => {
    const product = input.reduce((sum, sample, index) => sum + sample * output[index + lag], 0);
    return product / input.length / getRms(input) / getRms(output);
  });

  expect(Math.max(...correlations)).toBeGreaterThan(0.85);
});

test('concealment continues the sound for one frame', () => {
  const decoder = codec.createDecoder();
  transcodeFrames(frames.slice(0, 10), decoder);

  const frame = decoder.conceal();

  expect(frame).toHaveLength(FRAME_SAMPLES);
  expect(getRms(frame)).toBeGreaterThan(getRms(frames[10]) / 2);
});

test('an invalid packet throws', () => {
  expect(() => codec.createDecoder().decode(Uint8Array.of(0xff, 0xff))).toThrow('opus_decode failed');
});

test.each([
  ['standard', 20_000],
  ['dataSaver', 10_000],
])('the %s profile stays within %i bit/s with WebSocket framing', (profileName, maxBitrate) => {
  let byteCount = 0;
  const sendMessage = (message) => (byteCount += WEBSOCKET_HEADER_BYTES + message.byteLength);
  const stream = createOutgoingStream({
    codec,
    profile: STREAM_PROFILES[profileName],
    streamId: 1,
    sendMessage,
  });

  frames.forEach(stream.push);
  stream.flush();

  expect((byteCount * 8) / DURATION_SEC).toBeLessThanOrEqual(maxBitrate);
});
