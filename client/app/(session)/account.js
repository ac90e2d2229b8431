import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useExportData, useMe } from '~/api/me';
import { useOrganisations } from '~/api/organisations';
import { SignOutRow } from '~/components/account/sign-out-row';
import { Banner } from '~/components/banner';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { TypedConfirmationDialog } from '~/components/typed-confirmation-dialog';
import { useErrorToast } from '~/hooks/use-error-toast';
import { isOwner } from '~/utils/permissions';

export default function AccountScreen() {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { data: user } = useMe();
  const ownedOrganisations = useOrganisations().data?.filter(isOwner) ?? [];
  const exportData = useExportData();
  const deleteAccount = useDeleteAccount();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen header={<Header title={t('account.title')} subtitle={user?.email} backHref="/settings" />}>
      <Section>
        <SettingsRow icon="user" label={t('account.profile.title')} onPress={() => router.push('/profile')} />
        <SignOutRow />
      </Section>
      <Section title={t('account.data.title')}>
        <SettingsRow icon="shield" label={t('privacy.title')} onPress={() => router.push('/privacy')} />
        <SettingsRow
          icon="download"
          label={t('account.data.export')}
          description={exportData.isPending ? t('account.data.exporting') : t('account.data.exportHint')}
          disabled={exportData.isPending}
          onPress={() => exportData.mutate(undefined, { onError: showErrorToast })}
        />
        <SettingsRow
          icon="trash-2"
          tone="danger"
          label={t('account.delete.title')}
          description={t('account.delete.hint')}
          disabled={ownedOrganisations.length > 0}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
        {ownedOrganisations.map(({ id, name }) => (
          <Banner key={id} tone="accent" message={t('account.delete.ownerNotice', { name })} />
        ))}
      </Section>
      {isDeleteDialogOpen ? (
        <TypedConfirmationDialog
          title={t('account.delete.question')}
          message={t('account.delete.message')}
          confirmLabel={t('account.delete.confirm')}
          mutation={deleteAccount}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
