import { PRIMARY_BUTTON } from '~/constants/dom';

/** Returns View props that report a hold. `onActivate` is Enter or a screen reader's click. */
export function useHoldHandlers({ isDisabled, onPress, onRelease, onCancel, onActivate }) {
  return {
    dataSet: { ptt: true },
    onPointerDown: (event) => {
      if (isDisabled || event.button !== PRIMARY_BUTTON) return;
      // With capture, the release arrives even when the pointer has left the button or the window.
      event.currentTarget.setPointerCapture(event.pointerId);
      onPress();
    },
    onPointerUp: onRelease,
    onPointerCancel: onCancel,
    // A long touch would open the context menu and cancel the pointer.
    onContextMenu: (event) => event.preventDefault(),
    onClick: (event) => {
      const isFromPointer = event.detail > 0;
      if (!isFromPointer) onActivate();
    },
  };
}
