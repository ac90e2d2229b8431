import { useTranslation } from 'react-i18next';

import { Avatar } from '~/components/avatar';
import { Badge } from '~/components/badge';
import { ListRow } from '~/components/list-row';
import { useRoleLabels } from '~/hooks/use-role-labels';
import { useSession } from '~/hooks/use-session';
import { joinDetails } from '~/utils/join-details';

/** A member with their role, callsign and optional presence dot. The other props go to ListRow. */
export function MemberRow({ member, isOnline, ...props }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const roleLabels = useRoleLabels();
  return (
    <ListRow
      leading={
        <Avatar
          userId={member.userId}
          name={member.displayName}
          photoUrl={member.photoUrl}
          isOnline={isOnline}
        />
      }
      title={member.displayName ?? t('admin.members.unnamed')}
      subtitle={joinDetails(roleLabels[member.role], member.callsign)}
      badge={member.userId === userId ? <Badge label={t('admin.members.you')} /> : null}
      {...props}
    />
  );
}
