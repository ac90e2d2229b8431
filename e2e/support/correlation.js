import { SAMPLE_RATE_HZ } from './speech.js';

/** Between output and capture, the lossy codec gives about 0.9, and unrelated speech under 0.4. */
export const MIN_CAPTURE_CORRELATION = 0.6;

const SEGMENT_SAMPLE_COUNT = 0.4 * SAMPLE_RATE_HZ;
/** The delay changes during a transmission, so it is measured on shorter segments. */
const LATENCY_SEGMENT_SAMPLE_COUNT = 0.2 * SAMPLE_RATE_HZ;
const MAX_LATENCY_MS = 2000;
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

/** Splits `samples` into segments and returns those that are not silent, as `{ offset, segment }`. */
export function getAudibleSegments(samples, sampleCount = SEGMENT_SAMPLE_COUNT) {
  return Array.from({ length: Math.floor(samples.length / sampleCount) }, (_, index) => {
    const offset = index * sampleCount;
    return { offset, segment: samples.subarray(offset, offset + sampleCount) };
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
  const startMs = microphone.getTimeMs(0);
  const toSampleIndex = (timeMs) => Math.max(0, Math.round(((timeMs - startMs) * SAMPLE_RATE_HZ) / 1000));

  return getAudibleSegments(output.samples, LATENCY_SEGMENT_SAMPLE_COUNT)
    .map(({ offset, segment }) => ({ playedAtMs: output.getTimeMs(offset), segment }))
    .filter(({ playedAtMs }) => playedAtMs >= startMs)
    .map(({ playedAtMs, segment }) => {
      const startIndex = toSampleIndex(playedAtMs - MAX_LATENCY_MS);
      const candidates = microphone.samples.subarray(startIndex, toSampleIndex(playedAtMs) + segment.length);
      return playedAtMs - microphone.getTimeMs(startIndex + findSegment(segment, candidates).offset);
    });
}

/** Returns the median of `measureLatenciesMs`. */
export function measureLatencyMs(microphone, output) {
  return getMedian(measureLatenciesMs(microphone, output));
}
