import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '~/components/bottom-sheet';
import { MoveForm } from '~/components/dispatch/move-form';
import { SettingsRow } from '~/components/settings-row';
import { MemberActionsContext } from '~/contexts/member-actions-context';
import { useChannelName } from '~/hooks/use-channel-name';

/** A member's menu, or with `isMoving` the move. They share one sheet, because iOS presents one at a time. */
export function MemberActionsSheet({ entry, isMoving, onClose }) {
  const { t } = useTranslation();
  const { startAdminCall, openMove } = use(MemberActionsContext);
  const channelName = useChannelName(entry.channelKey);
  const { userId, displayName: name } = entry.member;

  function closeBefore(action) {
    onClose();
    action();
  }

  return (
    <BottomSheet isOpen onClose={onClose} title={isMoving ? t('dispatch.move.title', { name }) : name}>
      {isMoving ? (
        <MoveForm entry={entry} onDone={onClose} />
      ) : (
        <>
          <SettingsRow
            icon="mic"
            label={t('direct.kind.adminCall')}
            onPress={() => closeBefore(() => startAdminCall(userId))}
          />
          <SettingsRow
            icon="log-in"
            label={t('dispatch.move.action')}
            value={channelName}
            onPress={() => openMove(userId)}
          />
          <SettingsRow
            icon="user"
            label={t('dispatch.members.details')}
            onPress={() => closeBefore(() => router.push(`/members/${userId}`))}
          />
        </>
      )}
    </BottomSheet>
  );
}
