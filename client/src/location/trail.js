import { getDistanceM } from '~/utils/geo';

const MIN_STEP_M = 10;

/** A shorter step is within the receiver's noise, which a parked phone piles up. */
function isSignificantStep(previous, fix) {
  return !previous || getDistanceM(previous, fix) >= Math.max(MIN_STEP_M, fix.accuracyM ?? 0);
}

/** Returns the positions of `fixes` that are worth drawing. */
export function simplifyTrail(fixes) {
  const positions = [];
  for (const fix of fixes) {
    if (isSignificantStep(positions.at(-1), fix)) positions.push({ lat: fix.lat, lng: fix.lng });
  }
  return positions;
}

/** Returns `positions` with `fix` added, or `positions` itself when the member has not moved. */
export function extendTrail(positions, fix) {
  return isSignificantStep(positions.at(-1), fix)
    ? [...positions, { lat: fix.lat, lng: fix.lng }]
    : positions;
}

/** Returns the length of the line through `positions`, in metres. */
export function getTrailLengthM(positions) {
  return positions
    .slice(1)
    .reduce((total, position, index) => total + getDistanceM(positions[index], position), 0);
}
