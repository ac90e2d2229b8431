import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '~/constants/theme';

/** The backdrop of dialogs and sheets. A press on it, Escape and Android's back button call `onClose`. */
export function ModalFrame({ isOpen, onClose, label, className, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isOpen}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 bg-backdrop ${className}`}
          style={{ paddingTop: insets.top + PAGE_PADDING }}
          onAccessibilityEscape={onClose}
        >
          <View
            testID="modal-backdrop"
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
