import fc from 'fast-check';

import { FRAME_SAMPLES } from '~/audio/audio-format';
import { createFramer } from '~/audio/framer';

/** Opus's look-ahead of 6.5 ms. */
const ENCODER_DELAY_SAMPLES = 104;

test('chunks of any length become whole frames, followed by enough silence to flush the encoder', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(700)), (chunkLengths) => {
      const frames = [];
      const framer = createFramer((frame) => frames.push(frame));
      let sampleCount = 0;

      for (const length of chunkLengths) framer.push(Float32Array.from({ length }, () => ++sampleCount));
      framer.flush();

      const output = frames.flatMap((frame) => [...frame]);
      expect(frames.every(({ length }) => length === FRAME_SAMPLES)).toBe(true);
      expect(output.every((sample, index) => sample === (index < sampleCount ? index + 1 : 0))).toBe(true);
      expect(output.length - sampleCount).toBeGreaterThanOrEqual(ENCODER_DELAY_SAMPLES);
    }),
    { seed: 7 },
  );
});
