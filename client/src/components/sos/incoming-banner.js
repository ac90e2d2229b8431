import { useTranslation } from 'react-i18next';

import { formatAcknowledgement, getSenderName } from '~/components/sos/alert-text';
import { StatusStrip } from '~/components/sos/status-strip';
import { useRuntime } from '~/contexts/runtime-context';
import { useDateLocale } from '~/hooks/use-date-locale';
import { joinDetails } from '~/utils/join-details';

/** Keeps other people's active alerts one tap away. It names an unanswered one first. */
export function IncomingBanner({ alerts, isFirst }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { receiver } = useRuntime().sos;
  const alert = alerts.find(({ state }) => state === 'open') ?? alerts[0];

  return (
    <StatusStrip
      isFirst={isFirst}
      fill={alert.state === 'open' ? 'danger' : 'slate'}
      icon="alert-triangle"
      title={t('sos.alert.bannerTitle', { name: getSenderName(alert, t) })}
      detail={joinDetails(
        formatAcknowledgement(alert, t, dateLocale) ?? t('sos.alert.unacknowledged'),
        alerts.length > 1 && t('sos.alert.more', { count: alerts.length - 1 }),
      )}
      onPress={() => receiver.presentAlert(alert.id)}
    />
  );
}
