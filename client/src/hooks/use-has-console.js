import { useWindowDimensions } from 'react-native';

import { useOrganisation } from '~/api/organisations';
import { DESKTOP_MIN_WIDTH } from '~/constants/theme';
import { isPremium } from '~/utils/permissions';

/** Returns whether the Admin tab is the dispatch console, which has its own talk pane. */
export function useHasConsole() {
  const { width } = useWindowDimensions();
  return isPremium(useOrganisation()) && width >= DESKTOP_MIN_WIDTH;
}
