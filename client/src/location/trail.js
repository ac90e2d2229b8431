import { getDistanceM } from '~/utils/geo';

const MIN_STEP_M = 10;

/** Returns `fixes` without the steps that are within the receiver's noise, which a parked phone piles up. */
export function simplifyTrail(fixes) {
  const positions = [];
  for (const { lat, lng, accuracyM } of fixes) {
    const previous = positions.at(-1);
    if (!previous || getDistanceM(previous, { lat, lng }) >= Math.max(MIN_STEP_M, accuracyM ?? 0)) {
      positions.push({ lat, lng });
    }
  }
  return positions;
}

/** Returns the length of the line through `positions`, in metres. */
export function getTrailLengthM(positions) {
  return positions.slice(1).reduce((total, position, index) => total + getDistanceM(positions[index], position), 0);
}
