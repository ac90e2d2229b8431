import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { DispatchConsole } from '~/components/dispatch/dispatch-console';
import { PhoneDashboard } from '~/components/dispatch/phone-dashboard';
import { WideDashboard } from '~/components/dispatch/wide-dashboard';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { PlanNotice } from '~/components/plan-notice';
import { Screen } from '~/components/screen';
import { useHasConsole } from '~/hooks/use-has-console';
import { useIsWide } from '~/hooks/use-is-wide';
import { isPremium } from '~/utils/permissions';

/** The dashboard in the layout that fits the window, or its explanation on the free plan. */
export function DashboardScreen() {
  const { t } = useTranslation();
  const isLocked = !isPremium(useOrganisation());
  const hasConsole = useHasConsole();
  const isWide = useIsWide();

  if (isLocked) {
    return (
      <Screen
        header={<Header title={t('dispatch.dashboard.title')} backHref="/admin" />}
        footer={<PlanNotice />}
      >
        <EmptyState
          icon="lock"
          title={t('dispatch.dashboard.lockedTitle')}
          hint={t('dispatch.dashboard.locked')}
        />
      </Screen>
    );
  }
  if (hasConsole) return <DispatchConsole />;
  return isWide ? <WideDashboard /> : <PhoneDashboard />;
}
