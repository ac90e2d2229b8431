const HISTORY_LENGTH = 300;
const LATENESS_QUANTILE = 0.99;
/** Covers the output device, which reads the queue in blocks, and the lead that concealment needs. */
const SAFETY_MARGIN_MS = 15;
const MAX_TARGET_MS = 200;
/** Assumed until this many arrivals have been measured. */
const INITIAL_LATENESS_MS = 25;
const MIN_HISTORY_LENGTH = 25;

/** Learns how late messages arrive. It outlives a stream, so the next one starts with the right delay. */
export function createJitterEstimator() {
  const history = [];

  function record(latenessMs) {
    // No acceptable delay would have bridged a longer stall, so it must not raise the target.
    if (latenessMs > MAX_TARGET_MS) return;
    history.push(latenessMs);
    if (history.length > HISTORY_LENGTH) history.shift();
  }

  /** Returns how much audio should be buffered when a punctual message arrives. */
  function getTargetMs() {
    const sorted = Float32Array.from(history).sort();
    const measuredMs = sorted[Math.floor((sorted.length - 1) * LATENESS_QUANTILE)] ?? 0;
    const assumedMs = history.length < MIN_HISTORY_LENGTH ? INITIAL_LATENESS_MS : 0;
    return Math.min(MAX_TARGET_MS, Math.max(measuredMs, assumedMs) + SAFETY_MARGIN_MS);
  }

  return { record, getTargetMs };
}
