import { useTranslation } from 'react-i18next';

import { CheckRow } from '~/components/device/check-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useSystemStatus } from '~/hooks/use-system-status';

/** Shows whether Android's battery optimisation may stop the talk service. */
export function BatteryCheck() {
  const { t } = useTranslation();
  const { talkService } = useRuntime().adapters;
  const [isOptimized] = useSystemStatus(talkService.isBatteryOptimized);

  function getContent() {
    if (isOptimized === undefined) return { status: 'running', message: t('device.check.checking') };
    if (!isOptimized) return { status: 'passed', message: t('device.check.battery.passed') };
    const actions = [
      { label: t('device.check.openSettings'), onPress: () => talkService.openBatterySettings() },
    ];
    return { status: 'failed', message: t('device.check.battery.failed'), actions };
  }

  return <CheckRow icon="battery-charging" title={t('device.check.battery.title')} {...getContent()} />;
}
