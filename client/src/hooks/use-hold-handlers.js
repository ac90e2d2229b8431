/**
 * Returns View props that report a hold. The responder system is used in place of Pressable, which delays
 * the release, ends the press when a finger slides off, and does not tell a cancelled touch from a release.
 * `onActivate` is a screen reader's double tap, which has no hold.
 */
export function useHoldHandlers({ isDisabled, onPress, onRelease, onCancel, onActivate }) {
  return {
    onStartShouldSetResponder: () => !isDisabled,
    onResponderGrant: () => {
      onPress();
      // On Android, true stops native scroll views from taking over the touch.
      return true;
    },
    onResponderRelease: onRelease,
    onResponderTerminate: onCancel,
    onResponderTerminationRequest: () => false,
    // VoiceOver calls onAccessibilityTap, and TalkBack the `activate` action.
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}
