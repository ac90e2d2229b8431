import { useTranslation } from 'react-i18next';

import { Section } from '~/components/section';
import { RestartBanner } from '~/components/settings/restart-banner';
import { SettingPicker } from '~/components/settings/setting-picker';
import { LANGUAGES } from '~/constants/languages';

/** Theme and language. Each language is listed under its own name. */
export function DisplaySection() {
  const { t } = useTranslation();
  const languageOptions = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }));

  return (
    <Section title={t('settings.display')}>
      <SettingPicker
        name="theme"
        icon="sun"
        label={t('settings.theme.label')}
        options={[
          {
            value: 'system',
            icon: 'smartphone',
            label: t('settings.automatic'),
            description: t('settings.followsDevice'),
          },
          { value: 'light', icon: 'sun', label: t('settings.theme.light') },
          { value: 'dark', icon: 'moon', label: t('settings.theme.dark') },
        ]}
      />
      <SettingPicker
        name="language"
        icon="globe"
        label={t('settings.language.label')}
        options={[
          { value: null, label: t('settings.automatic'), description: t('settings.followsDevice') },
          ...languageOptions,
        ]}
      />
      <RestartBanner />
    </Section>
  );
}
