import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_PADDING } from '~/constants/theme';
import { FloatingBarsHeightContext } from '~/contexts/floating-bars-context';

/** Returns the bottom padding that keeps content clear of the floating bars and the home indicator. */
export function useBottomInset() {
  const barsHeight = useContext(FloatingBarsHeightContext);
  return Math.max(barsHeight, useSafeAreaInsets().bottom) + PAGE_PADDING;
}
