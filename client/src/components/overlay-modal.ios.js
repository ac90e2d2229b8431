import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** A view controller presents one Modal at a time, so an open sheet would block a second one. */
export function OverlayModal({ label, onClose, children }) {
  // The keyboard's window is above the overlay, and would hide its buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay>
      <View aria-label={label} className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
