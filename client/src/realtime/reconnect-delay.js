const DELAYS_MS = [1000, 2000, 4000, 8000];
const MAX_DELAY_MS = 15_000;
/** Spreads out the clients that a server restart disconnected together. */
const JITTER_RATIO = 0.15;

/**
 * Returns the delay before reconnect attempt `attemptIndex` (0-based), in milliseconds.
 * @param {number} randomValue From 0 to 1; 0.5 gives the nominal delay.
 */
export function getReconnectDelayMs(attemptIndex, randomValue) {
  const nominalMs = DELAYS_MS[attemptIndex] ?? MAX_DELAY_MS;
  return Math.round(nominalMs * (1 + JITTER_RATIO * (2 * randomValue - 1)));
}
