import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOrganisations } from '~/api/organisations';
import { Button } from '~/components/button';
import { DarkTheme } from '~/components/dark-theme';
import { IconButton } from '~/components/icon-button';
import { OverlayModal } from '~/components/overlay-modal';
import { AlertActions } from '~/components/sos/alert-actions';
import { AlertSummary } from '~/components/sos/alert-summary';
import { getSenderName } from '~/components/sos/alert-text';
import { GRADIENTS, PAGE_PADDING } from '~/constants/theme';
import { OrganisationContext } from '~/contexts/organisation-context';
import { useRuntime } from '~/contexts/runtime-context';

const GRADIENT_STOPS = [0, 0.55];

/** The full-screen alert. `otherAlerts` are the further active ones, reached by a button. */
export function AlertOverlay({ alert, otherAlerts }) {
  const { t } = useTranslation();
  const { receiver } = useRuntime().sos;
  const insets = useSafeAreaInsets();
  const organisation = useOrganisations().data?.find(({ id }) => id === alert.orgId) ?? null;
  const olderAlerts = otherAlerts.filter(({ receivedAt }) => receivedAt < alert.receivedAt);
  const nextAlert = olderAlerts[0] ?? otherAlerts[0];
  const hideAlert = () => receiver.hideAlert(alert.id);

  return (
    <OverlayModal label={t('sos.alert.title', { name: getSenderName(alert, t) })} onClose={hideAlert}>
      {/* A browser focuses the first focusable element, which would otherwise be the outlined summary. */}
      <View tabIndex={-1} className="flex-1 web:outline-none">
        <DarkTheme>
          <LinearGradient colors={GRADIENTS.sos} locations={GRADIENT_STOPS} style={StyleSheet.absoluteFill} />
          <View
            key={alert.id}
            testID="sos-alert"
            className="w-full max-w-form flex-1 gap-3 self-center px-4"
            style={{ marginTop: insets.top, paddingBottom: insets.bottom + PAGE_PADDING }}
          >
            <ScrollView contentContainerStyle={{ flexGrow: 1 }} tabIndex={0}>
              <AlertSummary alert={alert} />
            </ScrollView>
            {organisation ? (
              <OrganisationContext value={organisation}>
                <AlertActions alert={alert} />
              </OrganisationContext>
            ) : null}
            <View className="absolute end-2 top-2">
              <IconButton
                icon="chevron-down"
                iconSize={24}
                variant="plain"
                label={t('sos.alert.minimise')}
                onPress={hideAlert}
              />
            </View>
            {nextAlert ? (
              <View className="absolute start-3 top-2">
                <Button
                  variant="secondary"
                  size="compact"
                  label={t('sos.alert.more', { count: otherAlerts.length })}
                  onPress={() => receiver.presentAlert(nextAlert.id)}
                />
              </View>
            ) : null}
          </View>
        </DarkTheme>
      </View>
    </OverlayModal>
  );
}
