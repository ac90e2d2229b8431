import { GestureRoot } from '~/components/gestures/gesture-root';
import { ModalFrame } from '~/components/modal-frame';
import { SheetPanel } from '~/components/sheet-panel';
import { useIsWide } from '~/hooks/use-is-wide';

const WIDE_SHEET_WIDTH = 480;

/** A modal sheet at the bottom of a phone, and a centred card in a wide window. */
export function BottomSheet({ isOpen, onClose, title, children }) {
  const isWide = useIsWide();

  return (
    <ModalFrame
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      className={isWide ? 'justify-center pb-3' : 'justify-end'}
    >
      {/* On Android a Modal is outside the app's gesture root, so it needs its own. */}
      <GestureRoot style={{ flexShrink: 1, alignSelf: 'center', width: isWide ? WIDE_SHEET_WIDTH : '100%' }}>
        <SheetPanel title={title} onClose={onClose}>
          {children}
        </SheetPanel>
      </GestureRoot>
    </ModalFrame>
  );
}
