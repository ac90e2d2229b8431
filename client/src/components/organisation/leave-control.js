import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveOrganisation } from '~/api/organisations';
import { MutationDialog } from '~/components/mutation-dialog';
import { SettingsRow } from '~/components/settings-row';

/** Ends the user's membership of `organisation`, after a question. */
export function LeaveControl({ organisation }) {
  const { t } = useTranslation();
  const leaveOrganisation = useLeaveOrganisation(organisation.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="log-out"
        tone="danger"
        label={t('organisations.leave.title')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen ? (
        <MutationDialog
          isDestructive
          title={t('organisations.leave.question', { name: organisation.name })}
          message={t('organisations.leave.message')}
          confirmLabel={t('organisations.leave.confirm')}
          mutation={leaveOrganisation}
          onClose={() => setIsDialogOpen(false)}
        />
      ) : null}
    </>
  );
}
