import { Modal } from 'react-native';

/** Covers the window, open dialogs included, while it is mounted. Escape and Android's Back call `onClose`. */
export function OverlayModal({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
