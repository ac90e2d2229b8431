import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { AlertCard } from '~/components/sos/alert-card';
import { useSosAlerts } from '~/hooks/use-sos-alerts';
import { isPremium } from '~/utils/permissions';

/** A supervisor's active alerts, and the way to the closed ones. Alerts outlast a downgrade. */
export function SosInbox() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const alerts = useSosAlerts(organisation.id);
  const hint = isPremium(organisation) ? t('sos.inbox.historyHint') : t('sos.inbox.lockedHint');

  return (
    <Section
      title={
        alerts.length > 0 ? t('sos.inbox.titleWithCount', { count: alerts.length }) : t('sos.inbox.title')
      }
    >
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      <SettingsRow
        icon={isPremium(organisation) ? 'archive' : 'lock'}
        label={t('sos.history.title')}
        description={hint}
        onPress={() => router.push('/sos-history')}
      />
    </Section>
  );
}
