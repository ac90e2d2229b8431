import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/confirm-dialog';
import { SettingsRow } from '~/components/settings-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useOwnSos } from '~/hooks/use-own-sos';
import { isEntryUnsent } from '~/sos/entry-status';

/** Signs out after a confirmation, which warns of an SOS that is still queued. */
export function SignOutRow() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const ownSos = useOwnSos();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SettingsRow icon="log-out" label={t('account.signOut')} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onConfirm={() => session.signOut()}
        title={t('settings.account.signOutTitle')}
        message={t('settings.account.signOutMessage')}
        error={ownSos && isEntryUnsent(ownSos) ? t('sos.own.signOutWarning') : null}
        confirmLabel={t('account.signOut')}
      />
    </>
  );
}
