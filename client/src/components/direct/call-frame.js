import { usePathname } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallBar } from '~/components/direct/call-bar';
import { CallDialog } from '~/components/direct/call-dialog';
import { PAGE_PADDING } from '~/constants/theme';
import { useDirectTalk } from '~/hooks/use-direct-talk';
import { useNavigationRequests } from '~/hooks/use-navigation-requests';
import { useRadio } from '~/hooks/use-radio';
import { useSosHold } from '~/hooks/use-sos-hold';

/** Shows the user's calls above every signed-in screen: a ringing one as a dialog, any other as a bar. */
export function CallFrame({ children }) {
  const { incoming, outgoing, active } = useDirectTalk();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const isTransmitting = useRadio(({ transmit }) => transmit.phase !== 'idle');
  const isSosHeld = useSosHold() !== null;
  useNavigationRequests();

  // A dialog would cover the PTT or SOS button under the user's finger, so it waits for the release.
  const dialogCall =
    isTransmitting || isSosHeld ? null : [incoming, outgoing].find((call) => call && !call.isMinimised);
  const isActiveCallShown = active && pathname === `/direct-sessions/${active.id}`;
  const barCall =
    [incoming, outgoing].find((call) => call?.isMinimised) ?? (isActiveCallShown ? null : active);
  const hasBar = Boolean(barCall);
  // The bar covers the top safe area, so the screens below it must not add that inset again.
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [insets, hasBar]);

  return (
    <View className="flex-1 bg-page">
      {barCall ? (
        <View
          className="pb-1"
          style={{
            paddingTop: insets.top + 8,
            paddingLeft: insets.left + PAGE_PADDING,
            paddingRight: insets.right + PAGE_PADDING,
          }}
        >
          <CallBar call={barCall} />
        </View>
      ) : null}
      <SafeAreaInsetsContext.Provider value={contentInsets}>{children}</SafeAreaInsetsContext.Provider>
      {dialogCall ? <CallDialog call={dialogCall} /> : null}
    </View>
  );
}
