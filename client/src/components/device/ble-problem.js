import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { EmptyState } from '~/components/empty-state';

/** Says why the Bluetooth search cannot run, with the action that fixes it. */
export function BleProblem({ problem, onRetry }) {
  const { t } = useTranslation();
  const retryAction = { actionLabel: t('ui.retry'), onAction: onRetry };
  const contents = {
    unsupported: {
      title: t('device.ble.problems.unsupported'),
      hint: t('device.ble.problems.unsupportedHint'),
    },
    off: { title: t('device.ble.problems.off'), hint: t('device.ble.problems.offHint') },
    denied: {
      title: t('device.ble.problems.denied'),
      hint: t('device.ble.problems.deniedHint'),
      actionLabel: t('device.ble.openSettings'),
      onAction: () => Linking.openSettings(),
    },
    locationOff: {
      title: t('device.ble.problems.locationOff'),
      hint: t('device.ble.problems.locationOffHint'),
      ...retryAction,
    },
    scanFailed: {
      title: t('device.ble.problems.scanFailed'),
      hint: t('device.ble.problems.scanFailedHint'),
      ...retryAction,
    },
  };
  return <EmptyState icon="bluetooth" {...contents[problem]} />;
}
