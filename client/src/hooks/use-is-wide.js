import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '~/constants/theme';

/** Returns whether the window is wide enough for the navigation rail and two panes. */
export function useIsWide() {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
