import { useTranslation } from 'react-i18next';

import { Badge } from '~/components/badge';
import { Icon } from '~/components/icon';
import { ListRow } from '~/components/list-row';
import { useRoleLabels } from '~/hooks/use-role-labels';
import { isPremium } from '~/utils/permissions';

/** An organisation with the user's role in it. */
export function OrganisationRow({ organisation, isSelected, onPress }) {
  const { t } = useTranslation();
  const roleLabels = useRoleLabels();
  return (
    <ListRow
      icon={isPremium(organisation) ? 'briefcase' : 'users'}
      title={organisation.name}
      subtitle={`${roleLabels[organisation.role]} · ${t('admin.members.count', { count: organisation.memberCount })}`}
      badge={isPremium(organisation) ? <Badge label={t('organisations.plans.premium')} /> : null}
      trailing={<Icon name={isSelected ? 'check' : 'chevron-right'} tone={isSelected ? 'accent' : 'muted'} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
