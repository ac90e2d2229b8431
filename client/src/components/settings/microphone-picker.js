import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '~/components/settings-row';
import { SettingPicker } from '~/components/settings/setting-picker';
import { useRuntime } from '~/contexts/runtime-context';
import { useRadio } from '~/hooks/use-radio';
import { useSettings } from '~/hooks/use-settings';
import { useSystemStatus } from '~/hooks/use-system-status';

/** Chooses the browser's microphone. Browsers name their microphones only once one may be used. */
export function MicrophonePicker() {
  const { t } = useTranslation();
  const { adapters, radio } = useRuntime();
  const { microphoneId } = useSettings();
  const permission = useRadio((snapshot) => snapshot.microphonePermission);
  const [devices = [], refreshDevices] = useSystemStatus(adapters.microphone.listDevices);
  const label = t('settings.microphone.label');

  useEffect(() => {
    refreshDevices();
    return adapters.microphone.onDevicesChange(refreshDevices);
  }, [adapters, permission, refreshDevices]);

  if (permission === 'denied') {
    return <SettingsRow icon="mic-off" label={label} description={t('device.check.blockedInBrowser')} />;
  }
  if (permission !== 'granted') {
    return (
      <SettingsRow
        icon="mic"
        label={label}
        description={t('settings.microphone.needsPermission')}
        onPress={() => radio.requestMicrophonePermission()}
      />
    );
  }

  const options = [
    { value: null, label: t('settings.automatic'), description: t('settings.followsDevice') },
    ...devices.map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (!options.some(({ value }) => value === microphoneId)) {
    options.push({
      value: microphoneId,
      label: t('settings.microphone.unplugged'),
      description: t('settings.microphone.unpluggedHint'),
    });
  }
  return <SettingPicker name="microphoneId" icon="mic" label={label} options={options} />;
}
