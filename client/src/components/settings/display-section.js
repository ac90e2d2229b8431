import { useTranslation } from 'react-i18next';

import { Section } from '~/components/section';
import { SettingPicker } from '~/components/settings/setting-picker';

/** Theme and language. Each registered language is listed under its own name. */
export function DisplaySection() {
  const { t, i18n } = useTranslation();
  const languageOptions = Object.keys(i18n.store.data).map((code) => ({
    value: code,
    label: t('settings.language.ownName', { lng: code }),
  }));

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
    </Section>
  );
}
