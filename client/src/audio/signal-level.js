const METER_FLOOR_DB = -55;
const METER_CEILING_DB = -10;

/** Returns the root mean square of `samples`. */
export function getRms(samples) {
  let squareSum = 0;
  for (let index = 0; index < samples.length; index += 1) squareSum += samples[index] * samples[index];
  return Math.sqrt(squareSum / samples.length);
}

/** Returns the loudness of `samples` on a logarithmic scale from 0 to 1, for level meters. */
export function getMeterLevel(samples) {
  const decibels = 20 * Math.log10(getRms(samples));
  return Math.min(1, Math.max(0, (decibels - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB)));
}
