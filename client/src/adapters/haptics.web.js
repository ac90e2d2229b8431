const PATTERNS_MS = { granted: [30], warning: [60, 60, 60], error: [90, 50, 90, 50, 90] };

/** @returns {import('~/audio/adapter-types').HapticsAdapter} */
export function createHaptics() {
  return {
    play(kind) {
      // Safari has no vibration, and Chromium logs an error for one before the first gesture.
      if (navigator.userActivation?.hasBeenActive)
        navigator.vibrate?.(PATTERNS_MS[kind] ?? PATTERNS_MS.granted);
    },
  };
}
