import { SAMPLES_PER_MS } from './audio-format';

/** Pitches from 100 to 400 Hz. Two periods of the lowest one fill a frame. */
const MIN_PERIOD_SAMPLES = 2.5 * SAMPLES_PER_MS;
const MAX_PERIOD_SAMPLES = 10 * SAMPLES_PER_MS;
const MIN_SIMILARITY = 0.8;

/** Returns the normalised correlation of the first two runs of `period` samples. */
function getSimilarity(frame, period) {
  let product = 0;
  let energy = 0;
  for (let index = 0; index < period; index += 1) {
    const first = frame[index];
    const second = frame[period + index];
    product += first * second;
    energy += first * first + second * second;
  }
  return (2 * product) / energy;
}

/**
 * Shortens a voiced frame by cross-fading two pitch periods into one, which keeps its pitch. A frame
 * that is not periodic is returned unchanged.
 */
export function removePitchPeriod(frame) {
  let period = 0;
  let bestSimilarity = MIN_SIMILARITY;
  for (let candidate = MIN_PERIOD_SAMPLES; candidate <= MAX_PERIOD_SAMPLES; candidate += 1) {
    const similarity = getSimilarity(frame, candidate);
    if (similarity > bestSimilarity) {
      period = candidate;
      bestSimilarity = similarity;
    }
  }
  const shortened = frame.slice(period);
  for (let index = 0; index < period; index += 1) {
    shortened[index] = frame[index] + ((shortened[index] - frame[index]) * index) / period;
  }
  return shortened;
}
