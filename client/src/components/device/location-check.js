import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { getPermissionFix } from '~/components/device/permission-fix';
import { useRuntime } from '~/contexts/runtime-context';
import { useSystemStatus } from '~/hooks/use-system-status';

/** Shows whether location sharing would work with the screen off. It never turns sharing on. */
export function LocationCheck() {
  const { t } = useTranslation();
  const { adapters, locationSharing } = useRuntime();
  const [access, refreshAccess] = useSystemStatus(adapters.location.getAccess);

  const requestAccess = () => locationSharing.requestAccess().then(refreshAccess);
  const getFix = (message) => getPermissionFix(t, message, () => adapters.location.openSettings(access));
  const content = {
    granted: { status: 'passed', message: t('device.check.location.passed') },
    undetermined: {
      status: 'failed',
      message: t('device.check.location.failed'),
      actions: [{ label: t('device.check.allow'), onPress: requestAccess }],
    },
    denied: getFix(t('device.check.location.failed')),
    servicesOff: getFix(t('device.check.location.servicesOff')),
    approximate: getFix(t('device.check.location.approximate')),
    whileInUse: getFix(t('device.check.location.whileInUse')),
  }[access] ?? { status: 'running', message: t('device.check.checking') };

  return <CheckRow icon="map-pin" title={t('device.check.location.title')} {...content} />;
}
