import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '~/components/button';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useSettings } from '~/hooks/use-settings';
import { updateSettings } from '~/redux/settings-slice';

/** The paired Bluetooth button and its status, or the way to pair one. */
export function BleButtonSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { adapters, device } = useRuntime();
  const { bleButton } = useSettings();
  const status = useSyncExternalStore(device.bleButton.subscribe, device.bleButton.getStatus);

  if (!adapters.ble.isSupported) return <Section footer={t('device.ble.browserFooter')} />;

  const statusTexts = {
    idle: t('device.ble.status.idle'),
    connecting: t('device.ble.status.connecting'),
    connected: t('device.ble.status.connected'),
    off: t('device.ble.status.off'),
    denied: t('device.ble.status.denied'),
    unsupported: t('device.ble.status.unsupported'),
  };

  return (
    <Section title={t('device.ble.title')}>
      {bleButton ? (
        <SettingsRow
          icon="bluetooth"
          label={bleButton.name}
          description={statusTexts[status]}
          trailing={
            <Button
              variant="ghost"
              size="compact"
              label={t('device.ble.forget')}
              aria-label={t('device.ble.forgetLabel', { name: bleButton.name })}
              onPress={() => dispatch(updateSettings({ bleButton: null }))}
            />
          }
        />
      ) : (
        <SettingsRow
          icon="bluetooth"
          label={t('device.ble.pair')}
          description={t('device.ble.pairHint')}
          onPress={() => router.push('/ble-button')}
        />
      )}
    </Section>
  );
}
