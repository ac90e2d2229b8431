import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '~/components/bottom-sheet';
import { MemberDispatchRows } from '~/components/dispatch/member-dispatch-rows';
import { MoveForm } from '~/components/dispatch/move-form';
import { SettingsRow } from '~/components/settings-row';

/** A member's menu, or with `isMoving` the move. They share one sheet, because iOS presents one at a time. */
export function MemberActionsSheet({ entry, isMoving, onClose }) {
  const { t } = useTranslation();
  const { userId, displayName: name } = entry.member;

  function openDetails() {
    onClose();
    router.push(`/members/${userId}`);
  }

  return (
    <BottomSheet isOpen onClose={onClose} title={isMoving ? t('dispatch.move.title', { name }) : name}>
      {isMoving ? (
        <MoveForm entry={entry} onDone={onClose} />
      ) : (
        <>
          <MemberDispatchRows entry={entry} onCall={onClose} />
          <SettingsRow icon="user" label={t('dispatch.members.details')} onPress={openDetails} />
        </>
      )}
    </BottomSheet>
  );
}
