export const SHARE_INTERVALS_SEC = [5, 15, 60];

export const STALE_AFTER_MS = 2 * 60_000;
export const HIDDEN_AFTER_MS = 30 * 60_000;
export const LOW_ACCURACY_M = 100;
export const LOW_BATTERY_LEVEL = 0.15;
/** A parked receiver reports up to about this speed as noise. */
export const MAX_STOPPED_SPEED_MPS = 0.7;
