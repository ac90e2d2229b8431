export const SOS_HOLD_DURATION_MS = 2000;
export const SOS_RETRY_INTERVAL_MS = 5000;
export const SOS_POSITION_INTERVAL_MS = 15_000;
/** An alert that nobody resolves must not track its sender, or drain their battery, for ever. */
export const SOS_POSITION_DURATION_MS = 60 * 60 * 1000;
/** A second hold this soon after a delivery is the same call for help. */
export const SOS_REPEAT_INTERVAL_MS = 30_000;
export const SOS_POLL_INTERVAL_MS = 15_000;
