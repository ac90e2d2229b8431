import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useOrganisation } from '~/api/organisations';
import { LiveBroadcastBanner } from '~/components/broadcast/live-broadcast-banner';
import { MissedBroadcastBanner } from '~/components/broadcast/missed-broadcast-banner';
import { PAGE_PADDING } from '~/constants/theme';
import { useRadio } from '~/hooks/use-radio';
import { BROADCAST_KEY } from '~/realtime/radio-state';

function getLiveSenderId({ floors, isOnDuty }) {
  const floor = floors[BROADCAST_KEY];
  return isOnDuty && floor && !floor.isOwn ? floor.holderId : null;
}

/** Shows a live or missed broadcast above every screen. It takes its own space, so it never covers SOS. */
export function BroadcastFrame({ children }) {
  const insets = useSafeAreaInsets();
  const { id: orgId } = useOrganisation();
  const liveSenderId = useRadio(getLiveSenderId);
  const storedBroadcasts = useSelector((state) => state.broadcasts.missedByOrgId[orgId]);
  const missedBroadcasts = storedBroadcasts?.filter(({ isDismissed }) => !isDismissed) ?? [];
  const hasBanner = Boolean(liveSenderId) || missedBroadcasts.length > 0;
  const contentInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [insets, hasBanner]);

  return (
    <>
      {hasBanner ? (
        <View className="px-3" style={{ paddingTop: insets.top + PAGE_PADDING }}>
          {liveSenderId ? (
            <LiveBroadcastBanner senderId={liveSenderId} />
          ) : (
            <MissedBroadcastBanner broadcasts={missedBroadcasts} />
          )}
        </View>
      ) : null}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
