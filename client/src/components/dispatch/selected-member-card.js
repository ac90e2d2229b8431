import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/button';
import { MemberSheet } from '~/components/map/member-sheet';
import { MemberActionsContext } from '~/contexts/member-actions-context';
import { useSession } from '~/hooks/use-session';

/** The map's member card with a dispatcher's actions. The other props are those of MemberSheet. */
export function SelectedMemberCard({ entry, ...props }) {
  const { t } = useTranslation();
  const { startAdminCall, openMove } = use(MemberActionsContext);
  const isOwn = useSession().userId === entry.userId;

  return (
    <MemberSheet entry={entry} origin={null} {...props}>
      {isOwn ? null : (
        <>
          <Button
            size="compact"
            variant="secondary"
            label={t('dispatch.move.action')}
            onPress={() => openMove(entry.userId)}
            className="shrink grow"
          />
          <Button
            size="compact"
            icon="mic"
            label={t('direct.kind.adminCall')}
            onPress={() => startAdminCall(entry.userId)}
            className="shrink grow"
          />
        </>
      )}
    </MemberSheet>
  );
}
