export const DRAG_START_DISTANCE = 8;
/** A shaking hand must not end a long press. */
export const LONG_PRESS_MAX_DRIFT = 120;
