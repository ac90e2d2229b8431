import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { getPermissionFix } from '~/components/device/permission-fix';
import { useRuntime } from '~/contexts/runtime-context';
import { useSystemStatus } from '~/hooks/use-system-status';

/** Shows the notification permission. */
export function NotificationCheck() {
  const { t } = useTranslation();
  const { notifications } = useRuntime().adapters;
  const [permission, refreshPermission] = useSystemStatus(notifications.getPermission);

  const requestPermission = () => notifications.requestPermission().then(refreshPermission);
  const content = {
    granted: { status: 'passed', message: t('device.check.notifications.passed') },
    undetermined: {
      status: 'failed',
      message: t('device.check.notifications.failed'),
      actions: [{ label: t('device.check.allow'), onPress: requestPermission }],
    },
    denied: getPermissionFix(t, t('device.check.notifications.failed')),
  }[permission] ?? { status: 'running', message: t('device.check.checking') };

  return <CheckRow icon="bell" title={t('device.check.notifications.title')} {...content} />;
}
