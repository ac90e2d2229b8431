import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { LockedFeature } from '~/components/locked-feature';
import { SettingsRow } from '~/components/settings-row';
import { MemberActionsContext } from '~/contexts/member-actions-context';
import { useChannelName } from '~/hooks/use-channel-name';
import { isPremium } from '~/utils/permissions';

/** Admin call and Move to channel for the member of `entry`. `onCall` runs before the call starts. */
export function MemberDispatchRows({ entry, onCall }) {
  const { t } = useTranslation();
  const { startAdminCall, openMove } = use(MemberActionsContext);
  const isLocked = !isPremium(useOrganisation());
  const channelName = useChannelName(entry.channelKey);

  function handleCall() {
    onCall?.();
    startAdminCall(entry.userId);
  }

  return (
    <>
      <LockedFeature
        isLocked={isLocked}
        title={t('direct.kind.adminCall')}
        description={t('dispatch.adminCallLocked')}
      >
        <SettingsRow icon="mic" label={t('direct.kind.adminCall')} onPress={handleCall} />
      </LockedFeature>
      <LockedFeature
        isLocked={isLocked}
        title={t('dispatch.move.action')}
        description={t('dispatch.move.locked')}
      >
        <SettingsRow
          icon="log-in"
          label={t('dispatch.move.action')}
          value={channelName}
          onPress={() => openMove(entry.userId)}
        />
      </LockedFeature>
    </>
  );
}
