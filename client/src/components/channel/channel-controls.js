import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteChannel, useUpdateChannel } from '~/api/channels';
import constraints from '~/api/generated/constraints.json';
import { useOrganisation } from '~/api/organisations';
import { LockedFeature } from '~/components/locked-feature';
import { MutationDialog } from '~/components/mutation-dialog';
import { NameDialog } from '~/components/name-dialog';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { SwitchRow } from '~/components/switch-row';
import { useErrorToast } from '~/hooks/use-error-toast';
import { isPremium, isSupervisor } from '~/utils/permissions';

/** Renames and deletes `channel`; supervisors also set its dispatch flag. */
export function ChannelControls({ channel }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const showErrorToast = useErrorToast();
  const renameChannel = useUpdateChannel(channel.id);
  const updateDispatchFlag = useUpdateChannel(channel.id);
  const deleteChannel = useDeleteChannel(channel.id);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Section>
      <SettingsRow
        icon="edit-2"
        label={t('channels.settings.rename')}
        value={channel.name}
        onPress={() => setOpenDialog('rename')}
      />
      {isSupervisor(organisation) ? (
        <LockedFeature
          isLocked={!isPremium(organisation)}
          title={t('channels.settings.dispatch')}
          description={t('channels.settings.dispatchLocked')}
        >
          <SwitchRow
            icon="activity"
            label={t('channels.settings.dispatch')}
            description={t('channels.settings.dispatchHint')}
            value={
              updateDispatchFlag.isPending ? updateDispatchFlag.variables.isDispatch : channel.isDispatch
            }
            onValueChange={(isDispatch) =>
              updateDispatchFlag.mutate({ isDispatch }, { onError: showErrorToast })
            }
          />
        </LockedFeature>
      ) : null}
      <SettingsRow
        icon="trash-2"
        tone="danger"
        label={t('channels.settings.delete')}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'rename' ? (
        <NameDialog
          title={t('channels.settings.rename')}
          label={t('channels.name')}
          confirmLabel={t('account.save')}
          initialName={channel.name}
          limits={constraints.ChannelCreate.name}
          onSave={renameChannel.mutateAsync}
          onClose={closeDialog}
        />
      ) : null}
      {openDialog === 'delete' ? (
        <MutationDialog
          isDestructive
          title={t('channels.settings.deleteQuestion', { name: channel.name })}
          message={t('channels.settings.deleteMessage')}
          confirmLabel={t('channels.settings.deleteConfirm')}
          mutation={deleteChannel}
          onClose={closeDialog}
        />
      ) : null}
    </Section>
  );
}
