import { useTranslation } from 'react-i18next';

import { Section } from '~/components/section';
import { SettingPicker } from '~/components/settings/setting-picker';
import { SettingSwitch } from '~/components/settings/setting-switch';

/** How the user transmits. */
export function TalkingSection() {
  const { t } = useTranslation();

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
    </Section>
  );
}
