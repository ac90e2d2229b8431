import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import constraints from '~/api/generated/constraints.json';
import { useDeleteOrganisation, useUpdateOrganisation } from '~/api/organisations';
import { MutationDialog } from '~/components/mutation-dialog';
import { NameDialog } from '~/components/name-dialog';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { TypedConfirmationDialog } from '~/components/typed-confirmation-dialog';
import { isPremium } from '~/utils/permissions';

import { TransferDialog } from './transfer-dialog';

/** What only the owner of `organisation` can do. */
export function OwnerControls({ organisation }) {
  const { t } = useTranslation();
  const updateOrganisation = useUpdateOrganisation(organisation.id);
  const updatePlan = useUpdateOrganisation(organisation.id);
  const deleteOrganisation = useDeleteOrganisation(organisation.id);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  const planChange = isPremium(organisation)
    ? {
        plan: 'free',
        label: t('organisations.plan.downgrade'),
        message: t('organisations.plan.downgradeMessage'),
      }
    : {
        plan: 'premium',
        label: t('organisations.plan.upgrade'),
        message: t('organisations.plan.upgradeMessage'),
      };

  return (
    <Section title={t('organisations.manage')} footer={t('organisations.leave.ownerHint')}>
      <SettingsRow icon="edit-2" label={t('organisations.rename')} onPress={() => setOpenDialog('rename')} />
      <SettingsRow icon="star" label={planChange.label} onPress={() => setOpenDialog('plan')} />
      <SettingsRow
        icon="award"
        label={t('organisations.transfer.title')}
        onPress={() => setOpenDialog('transfer')}
      />
      <SettingsRow
        icon="trash-2"
        tone="danger"
        label={t('organisations.delete.title')}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'rename' ? (
        <NameDialog
          title={t('organisations.rename')}
          label={t('organisations.name')}
          confirmLabel={t('account.save')}
          initialName={organisation.name}
          limits={constraints.OrganisationCreate.name}
          onSave={updateOrganisation.mutateAsync}
          onClose={closeDialog}
        />
      ) : null}
      {openDialog === 'plan' ? (
        <MutationDialog
          title={planChange.label}
          message={planChange.message}
          confirmLabel={t('organisations.plan.confirm')}
          mutation={updatePlan}
          variables={{ plan: planChange.plan }}
          onClose={closeDialog}
        />
      ) : null}
      {openDialog === 'transfer' ? (
        <TransferDialog organisation={organisation} onClose={closeDialog} />
      ) : null}
      {openDialog === 'delete' ? (
        <TypedConfirmationDialog
          title={t('organisations.delete.question', { name: organisation.name })}
          message={t('organisations.delete.message')}
          confirmLabel={t('organisations.delete.confirm')}
          mutation={deleteOrganisation}
          onClose={closeDialog}
        />
      ) : null}
    </Section>
  );
}
