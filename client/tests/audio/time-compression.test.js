import fc from 'fast-check';

import { FRAME_SAMPLES } from '~/audio/audio-format';
import { removePitchPeriod } from '~/audio/time-compression';

const PERIOD_SAMPLES = 100;

test('a periodic frame loses one period and keeps its waveform', () => {
  const frame = Float32Array.from(
    { length: FRAME_SAMPLES },
    (_, index) => (index % PERIOD_SAMPLES) / PERIOD_SAMPLES - 0.5,
  );

  expect(removePitchPeriod(frame)).toEqual(frame.slice(PERIOD_SAMPLES));
});

test('noise is returned unchanged', () => {
  const noise = fc.noBias(fc.integer({ min: -100, max: 100 }));
  const frame = Float32Array.from(fc.sample(noise, { seed: 7, numRuns: FRAME_SAMPLES }));

  expect(removePitchPeriod(frame)).toEqual(frame);
});
