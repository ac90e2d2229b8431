import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { Banner } from '~/components/banner';
import { isOwner } from '~/utils/permissions';

/** Says who can switch to Premium, and links the owner to the switch. `onNavigate` runs before the link opens. */
export function PlanNotice({ onNavigate }) {
  const { t } = useTranslation();
  const canChangePlan = isOwner(useOrganisation());

  function openOrganisation() {
    onNavigate?.();
    router.navigate('/organisation');
  }

  return (
    <Banner
      tone="accent"
      icon="star"
      message={canChangePlan ? t('ui.locked.ownerHint') : t('ui.locked.planHint')}
      actionLabel={t('ui.locked.changePlan')}
      onAction={canChangePlan ? openOrganisation : undefined}
    />
  );
}
