import { SAMPLE_RATE_HZ } from './speech.js';

const SEGMENT_SAMPLE_COUNT = 0.4 * SAMPLE_RATE_HZ;
const MIN_SEGMENT_RMS = 0.02;
/** Every offset is tried, but on every 16th sample only, which is enough to locate the peak. */
const SEARCH_STRIDE = 16;

function getMedian(values) {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)];
}

function getCorrelation(segment, signal, offset, stride) {
  let product = 0;
  let segmentEnergy = 0;
  let signalEnergy = 0;
  for (let index = 0; index < segment.length; index += stride) {
    product += segment[index] * signal[offset + index];
    segmentEnergy += segment[index] ** 2;
    signalEnergy += signal[offset + index] ** 2;
  }
  return product / Math.sqrt(segmentEnergy * signalEnergy) || 0;
}

function findSegment(segment, signal) {
  let best = { offset: 0, correlation: 0 };
  for (let offset = 0; offset + segment.length <= signal.length; offset += 1) {
    const correlation = getCorrelation(segment, signal, offset, SEARCH_STRIDE);
    if (correlation > best.correlation) best = { offset, correlation };
  }
  return { offset: best.offset, correlation: getCorrelation(segment, signal, best.offset, 1) };
}

/** Splits `samples` into 400 ms segments and returns those that are not silent, as `{ offset, segment }`. */
export function getAudibleSegments(samples) {
  return Array.from({ length: Math.floor(samples.length / SEGMENT_SAMPLE_COUNT) }, (_, index) => {
    const offset = index * SEGMENT_SAMPLE_COUNT;
    return { offset, segment: samples.subarray(offset, offset + SEGMENT_SAMPLE_COUNT) };
  }).filter(({ segment }) => Math.hypot(...segment) / Math.sqrt(segment.length) >= MIN_SEGMENT_RMS);
}

/** Returns the median of the peak normalised cross-correlations of `samples`' segments with `reference`. */
export function measureCorrelation(samples, reference) {
  const signal = Float32Array.from(reference);
  return (
    getMedian(getAudibleSegments(samples).map(({ segment }) => findSegment(segment, signal).correlation)) ?? 0
  );
}

/** Returns each segment's delay from the `microphone` recording to the `output` recording, in milliseconds. */
export function measureLatenciesMs(microphone, output) {
  return getAudibleSegments(output.samples).map(
    ({ offset, segment }) =>
      output.getTimeMs(offset) - microphone.getTimeMs(findSegment(segment, microphone.samples).offset),
  );
}

/** Returns the median of `measureLatenciesMs`. */
export function measureLatencyMs(microphone, output) {
  return getMedian(measureLatenciesMs(microphone, output));
}
