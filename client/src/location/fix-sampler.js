import { getBearingDeg, getDistanceM } from '~/utils/geo';

/** Android delivers slightly early at times; a strict comparison would skip every other fix. */
const INTERVAL_TOLERANCE = 0.9;
const MAX_CLOCK_SKEW_MS = 30_000;
const MAX_SKEW_DRIFT_MS = 2000;
const MAX_SPEED_BASELINE_MS = 150_000;

/** iOS reports an unknown value as -1, browsers as null or NaN. */
const toMeasurement = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

/** Returns the fix of an expo-location `LocationObject`, or null when the platform marks it invalid. */
export function parseLocation({ coords, timestamp }) {
  const { latitude: lat, longitude: lng } = coords;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  if (!isOnEarth || coords.accuracy < 0 || !Number.isFinite(timestamp)) return null;
  return {
    lat,
    lng,
    // Android reports an unknown accuracy as 0.
    accuracyM: toMeasurement(coords.accuracy) || null,
    speedMps: toMeasurement(coords.speed),
    headingDeg: toMeasurement(coords.heading),
    recordedAtMs: Math.round(timestamp),
  };
}

/** Wi-Fi and browser fixes carry no speed, so it is derived from the displacement since `previous`. */
function addDerivedMotion(fix, previous) {
  const elapsedMs = fix.recordedAtMs - previous?.recordedAtMs;
  if (fix.speedMps !== null || !(elapsedMs > 0 && elapsedMs <= MAX_SPEED_BASELINE_MS)) return fix;
  const distanceM = getDistanceM(previous, fix);
  if (distanceM <= Math.max(fix.accuracyM ?? 0, previous.accuracyM ?? 0)) return { ...fix, speedMps: 0 };
  return { ...fix, speedMps: distanceM / (elapsedMs / 1000), headingDeg: getBearingDeg(previous, fix) };
}

/** Returns a sampler that reduces the platform's deliveries to one fix per interval, on the device's clock. */
export function createFixSampler() {
  let lastSample = null;
  let lastSkewMs = null;

  // Android may stamp fixes with satellite time while the system clock is wrong. Two deliveries that agree on
  // the skew prove that; a single old timestamp is a cached fix and keeps its age.
  function measureClockSkewMs(newestFix, nowMs) {
    const skewMs = nowMs - newestFix.recordedAtMs;
    const isSteady = lastSkewMs !== null && Math.abs(skewMs - lastSkewMs) <= MAX_SKEW_DRIFT_MS;
    lastSkewMs = skewMs;
    return isSteady && Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? skewMs : 0;
  }

  return {
    /** Returns those of `fixes` (oldest first, not empty) that are due. */
    sampleFixes(fixes, { intervalMs, nowMs }) {
      const skewMs = measureClockSkewMs(fixes.at(-1), nowMs);
      // The absolute value keeps sampling alive after the clock is set back.
      const isApart = (fix, other) =>
        !other || Math.abs(fix.recordedAtMs - other.recordedAtMs) >= intervalMs * INTERVAL_TOLERANCE;
      // Walking back from the newest fix keeps the marker current when the platform delivers in batches.
      const dueFixes = [];
      for (const fix of [...fixes].reverse()) {
        const correctedFix = { ...fix, recordedAtMs: fix.recordedAtMs + skewMs };
        if (isApart(correctedFix, lastSample) && isApart(correctedFix, dueFixes[0]))
          dueFixes.unshift(correctedFix);
      }
      return dueFixes.map((fix) => (lastSample = addDerivedMotion(fix, lastSample)));
    },
  };
}
