import { LEVEL_INTERVAL_MS } from '~/hooks/use-audio-level';

/** In a browser `withTiming` runs on the thread that carries audio. A CSS transition runs on the compositor. */
export const LEVEL_TRANSITION_STYLE = {
  transitionProperty: 'transform',
  transitionDuration: LEVEL_INTERVAL_MS,
  transitionTimingFunction: 'linear',
  willChange: 'transform',
};

/** Returns `value` unchanged, because `LEVEL_TRANSITION_STYLE` animates it. */
export function withLevelTransition(value) {
  return value;
}
