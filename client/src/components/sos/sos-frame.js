import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { loadJoi } from '~/api/load-joi';
import { AlertOverlay } from '~/components/sos/alert-overlay';
import { HoldProgress } from '~/components/sos/hold-progress';
import { IncomingBanner } from '~/components/sos/incoming-banner';
import { OwnAlertBanner } from '~/components/sos/own-alert-banner';
import { useRuntime } from '~/contexts/runtime-context';
import { useOwnSos } from '~/hooks/use-own-sos';
import { useSession } from '~/hooks/use-session';
import { useSosHold } from '~/hooks/use-sos-hold';

/** Surrounds every signed-in screen with the SOS banners, the ring of a hold and the full-screen alert. */
export function SosFrame({ children }) {
  const { receiver } = useRuntime().sos;
  const { userId } = useSession();
  const insets = useSafeAreaInsets();
  const ownEntry = useOwnSos();
  const holdStartedAtMs = useSosHold();
  const { alerts, presentedIds } = useSyncExternalStore(receiver.subscribe, receiver.getSnapshot);
  const incomingAlerts = alerts.filter((alert) => alert.userId !== userId);
  const presentedAlert = alerts.find(({ id }) => id === presentedIds[0]);
  const hasBanner = ownEntry !== null || incomingAlerts.length > 0;
  // The first banner covers the top safe area, so whatever is below it must not add that inset again.
  const contentInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [insets, hasBanner]);

  // The note of a queued alert is validated offline, when a browser can no longer download Joi.
  // After a failure here, the form tries again and shows the error.
  useEffect(() => {
    loadJoi().catch(() => {});
  }, []);

  return (
    <View className="flex-1">
      {ownEntry ? <OwnAlertBanner key={ownEntry.id} entry={ownEntry} /> : null}
      {incomingAlerts.length > 0 ? <IncomingBanner alerts={incomingAlerts} isFirst={!ownEntry} /> : null}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {holdStartedAtMs === null ? null : <HoldProgress startedAtMs={holdStartedAtMs} />}
      {/* An alert that appeared during a hold would cancel the touch, and so the user's own SOS. */}
      {presentedAlert && holdStartedAtMs === null ? (
        <AlertOverlay
          alert={presentedAlert}
          otherAlerts={incomingAlerts.filter((alert) => alert !== presentedAlert)}
        />
      ) : null}
    </View>
  );
}
