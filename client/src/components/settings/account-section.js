import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { SignOutRow } from '~/components/account/sign-out-row';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { isOwner } from '~/utils/permissions';

/** Links to the organisation and account screens, and sign-out. */
export function AccountSection() {
  const { t } = useTranslation();
  const organisation = useOrganisation();

  return (
    <>
      <Section title={t('settings.organisation.title')}>
        <SettingsRow
          icon="briefcase"
          label={organisation.name}
          description={
            isOwner(organisation)
              ? t('settings.organisation.ownerDescription')
              : t('settings.organisation.memberDescription')
          }
          onPress={() => router.navigate('/organisation')}
        />
        <SettingsRow
          icon="repeat"
          label={t('settings.organisation.switch')}
          onPress={() => router.navigate('/organisations')}
        />
      </Section>
      <Section title={t('settings.account.title')}>
        <SettingsRow
          icon="user"
          label={t('settings.account.data')}
          description={t('settings.account.dataDescription')}
          onPress={() => router.navigate('/account')}
        />
        <SettingsRow
          icon="shield"
          label={t('settings.account.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
        <SignOutRow />
      </Section>
    </>
  );
}
