import { router, useSegments } from 'expo-router';

import { useOrganisation } from '~/api/organisations';
import { TABS } from '~/constants/tabs';

/** Returns the tabs that the user may see, the active one (undefined on a detail screen) and `openTab`. */
export function useTabs() {
  const organisation = useOrganisation();
  const [, , groupName, routeName = 'index'] = useSegments();
  const isInsideTabs = groupName === '(tabs)';
  // A channel's talk screen belongs to the Channels tab.
  const activeName = isInsideTabs ? routeName : groupName === 'channels' && 'index';
  const tabs = TABS.filter((tab) => tab.isVisible?.(organisation) ?? true);

  return {
    tabs,
    activeTab: tabs.find((tab) => tab.name === activeName),
    openTab: (tab) => (isInsideTabs ? router.navigate(tab.href) : router.dismissTo(tab.href)),
  };
}
