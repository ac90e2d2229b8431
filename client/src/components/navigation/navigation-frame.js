import { usePathname } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationRail } from '~/components/navigation/navigation-rail';
import { OfflineBanner } from '~/components/navigation/offline-banner';
import { TabTitle } from '~/components/navigation/tab-title';
import { TalkAnnouncer } from '~/components/talk/talk-announcer';
import { useIsWide } from '~/hooks/use-is-wide';
import { useRadio } from '~/hooks/use-radio';
import { useWindowTalkEvents } from '~/hooks/use-window-talk-events';

/** What surrounds every screen of an organisation: the offline banner, the rail and the space bar. */
export function NavigationFrame({ children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isRideMode = usePathname() === '/ride';
  const isOffline = useRadio((radio) => radio.connection === 'offline');
  // The banner covers the top safe area, so the screens below it must not add that inset again.
  const contentInsets = useMemo(() => (isOffline ? { ...insets, top: 0 } : insets), [insets, isOffline]);
  useWindowTalkEvents();

  return (
    <View className="flex-1 bg-page">
      {isOffline ? <OfflineBanner /> : null}
      <SafeAreaInsetsContext.Provider value={contentInsets}>
        <View className="flex-1 flex-row">
          {isWide && !isRideMode ? <NavigationRail /> : null}
          <View role="main" className="flex-1">
            {children}
          </View>
        </View>
      </SafeAreaInsetsContext.Provider>
      <TalkAnnouncer />
      <TabTitle />
    </View>
  );
}
