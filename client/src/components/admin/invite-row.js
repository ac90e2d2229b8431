import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/components/badge';
import { Icon } from '~/components/icon';
import { ListRow } from '~/components/list-row';
import { useDateLocale } from '~/hooks/use-date-locale';
import { formatDate } from '~/utils/format-time';
import { formatInviteCode } from '~/utils/normalise-text';
import { isSupervisor } from '~/utils/permissions';

/** An open invite with its remaining uses and expiry. */
export function InviteRow({ invite }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  return (
    <ListRow
      icon={invite.email ? 'mail' : 'link'}
      title={invite.email ?? formatInviteCode(invite.code)}
      subtitle={t('admin.invites.validity', {
        count: invite.usesLeft,
        date: formatDate(invite.expiresAt, dateLocale),
      })}
      badge={isSupervisor(invite) ? <Badge label={t('organisations.roles.supervisor')} /> : null}
      trailing={<Icon name="chevron-right" size={18} tone="muted" />}
      onPress={() => router.push(`/invites/${invite.code}`)}
    />
  );
}
