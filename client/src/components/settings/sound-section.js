import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Section } from '~/components/section';
import { SettingSwitch } from '~/components/settings/setting-switch';

/** What the user hears and feels, and how much data speech takes. */
export function SoundSection() {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.sound')}>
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
