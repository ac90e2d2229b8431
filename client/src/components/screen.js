import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '~/hooks/use-bottom-inset';

/**
 * The page frame: safe areas, keyboard avoidance and a centred column (`width` 'form') or the whole width.
 * With `scroll` false, the child list adds `useBottomInset()` to its own content.
 */
export function Screen({ header, footer, scroll = true, width = 'form', className = '', children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const columnClasses = `w-full self-center px-3 ${width === 'form' ? 'max-w-form' : ''}`;

  const frameRef = useRef(null);
  const [frameTop, setFrameTop] = useState(0);

  // KeyboardAvoidingView assumes that its parent starts at the window's top, which a banner above it breaks.
  function measureFrameTop() {
    frameRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setFrameTop(pageY));
  }

  return (
    <View
      ref={frameRef}
      onLayout={measureFrameTop}
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frameTop} style={{ flex: 1 }}>
        {header ? <View className={columnClasses}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
          >
            <View className={`grow gap-3 pt-1 ${columnClasses} ${className}`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`flex-1 gap-3 ${columnClasses} ${className}`}>{children}</View>
        )}
        {footer ? (
          <View className={`gap-2 pt-3 ${columnClasses}`} style={{ paddingBottom: bottomInset }}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
