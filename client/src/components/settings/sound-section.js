import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Section } from '~/components/section';
import { MicrophonePicker } from '~/components/settings/microphone-picker';
import { SettingPicker } from '~/components/settings/setting-picker';
import { SettingSwitch } from '~/components/settings/setting-switch';
import { useRuntime } from '~/contexts/runtime-context';
import { useAudioRouteOptions } from '~/hooks/use-audio-route-options';

/** What the user hears and feels, and how much data speech takes. */
export function SoundSection() {
  const { t } = useTranslation();
  const { microphone } = useRuntime().adapters;
  const { options, activeRoute } = useAudioRouteOptions();

  return (
    <Section title={t('settings.sound')}>
      {microphone.canSelectDevice ? <MicrophonePicker /> : null}
      {activeRoute ? (
        <SettingPicker
          name="audioRoute"
          icon="volume-2"
          label={t('settings.audioRoute.label')}
          options={options}
        />
      ) : null}
      <SettingSwitch
        name="tonesOn"
        icon="music"
        label={t('settings.tones.label')}
        description={t('settings.tones.description')}
      />
      {Platform.OS === 'web' ? null : (
        <SettingSwitch
          name="hapticsOn"
          icon="smartphone"
          label={t('settings.haptics.label')}
          description={t('settings.haptics.description')}
        />
      )}
      <SettingSwitch
        name="dataSaver"
        icon="bar-chart"
        label={t('settings.dataSaver.label')}
        description={t('settings.dataSaver.description')}
      />
    </Section>
  );
}
