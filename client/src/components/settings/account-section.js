import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { ConfirmDialog } from '~/components/confirm-dialog';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useOwnSos } from '~/hooks/use-own-sos';
import { isEntryUnsent } from '~/sos/entry-status';
import { isOwner } from '~/utils/permissions';

/** Links to the organisation and account screens, and sign-out. */
export function AccountSection() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const organisation = useOrganisation();
  const ownSos = useOwnSos();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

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
        <SettingsRow icon="log-out" label={t('account.signOut')} onPress={() => setIsSignOutOpen(true)} />
      </Section>
      <ConfirmDialog
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
        onConfirm={() => session.signOut()}
        title={t('settings.account.signOutTitle')}
        message={t('settings.account.signOutMessage')}
        error={ownSos && isEntryUnsent(ownSos) ? t('sos.own.signOutWarning') : null}
        confirmLabel={t('account.signOut')}
      />
    </>
  );
}
