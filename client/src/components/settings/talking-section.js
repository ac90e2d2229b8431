import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Section } from '~/components/section';
import { SettingPicker } from '~/components/settings/setting-picker';
import { SettingSwitch } from '~/components/settings/setting-switch';
import { SettingsRow } from '~/components/settings-row';
import { usePttKeyLabel } from '~/hooks/use-ptt-key-label';

/** How the user transmits. */
export function TalkingSection() {
  const { t } = useTranslation();
  const keyLabel = usePttKeyLabel();

  return (
    <Section title={t('settings.talking')}>
      <SettingSwitch
        name="onDuty"
        icon="check-circle"
        label={t('settings.onDuty.label')}
        description={t('settings.onDuty.description')}
      />
      <SettingPicker
        name="talkMode"
        icon="mic"
        label={t('settings.talkMode.label')}
        options={[
          {
            value: 'hold',
            icon: 'mic',
            label: t('settings.talkMode.hold'),
            description: t('settings.talkMode.holdDescription'),
          },
          {
            value: 'toggle',
            icon: 'repeat',
            label: t('settings.talkMode.toggle'),
            description: t('settings.talkMode.toggleDescription'),
          },
        ]}
      />
      <SettingsRow
        icon="target"
        label={t('device.key.title')}
        value={keyLabel ?? t('settings.noKey')}
        onPress={() => router.navigate('/hardware-key')}
      />
      <SettingsRow
        icon="activity"
        label={t('device.check.title')}
        description={t('device.check.subtitle')}
        onPress={() => router.navigate('/radio-check')}
      />
    </Section>
  );
}
