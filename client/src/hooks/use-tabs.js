import { router, useSegments } from 'expo-router';

import { useOrganisation } from '~/api/organisations';
import { TABS } from '~/constants/tabs';

/** These screens are outside the tab navigator, but belong to a tab. */
const TAB_NAMES_BY_DIRECTORY = { channels: 'index', 'direct-sessions': 'direct', '(supervisor)': 'admin' };

/** Returns the tabs that the user may see, the active one (undefined on a detail screen) and `openTab`. */
export function useTabs() {
  const organisation = useOrganisation();
  const [, , groupName, routeName = 'index'] = useSegments();
  const isInsideTabs = groupName === '(tabs)';
  const activeName = isInsideTabs ? routeName : TAB_NAMES_BY_DIRECTORY[groupName];
  const tabs = TABS.filter((tab) => tab.isVisible?.(organisation) ?? true);

  return {
    tabs,
    activeTab: tabs.find((tab) => tab.name === activeName),
    openTab: (tab) => (isInsideTabs ? router.navigate(tab.href) : router.dismissTo(tab.href)),
  };
}
