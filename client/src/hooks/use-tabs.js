import { router, useSegments } from 'expo-router';

import { useOrganisation } from '~/api/organisations';
import { TABS } from '~/constants/tabs';

/** Returns the tabs that the user may see, the active one (undefined on a detail screen) and `openTab`. */
export function useTabs() {
  const organisation = useOrganisation();
  const [, , groupName, routeName = 'index'] = useSegments();
  const isInsideTabs = groupName === '(tabs)';
  const tabs = TABS.filter((tab) => tab.isVisible?.(organisation) ?? true);

  return {
    tabs,
    activeTab: isInsideTabs ? tabs.find((tab) => tab.name === routeName) : undefined,
    openTab: (tab) => (isInsideTabs ? router.navigate(tab.href) : router.dismissTo(tab.href)),
  };
}
