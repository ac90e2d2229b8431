import * as Haptics from 'expo-haptics';

const PATTERNS = {
  granted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Returns the phone's haptic feedback. */
export function createHaptics() {
  return {
    play(kind) {
      // A missing vibrator must not interrupt a transmission.
      PATTERNS[kind]().catch(() => {});
    },
  };
}
