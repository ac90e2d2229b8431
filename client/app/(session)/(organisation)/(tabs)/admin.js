import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { TeamSection } from '~/components/admin/team-section';
import { Button } from '~/components/button';
import { DispatchConsole } from '~/components/dispatch/dispatch-console';
import { DispatchSection } from '~/components/dispatch/dispatch-section';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { SosInbox } from '~/components/sos/sos-inbox';
import { useHasConsole } from '~/hooks/use-has-console';
import { isSupervisor } from '~/utils/permissions';

/** The hub of a supervisor's tools, one section per area, or the console on a premium desktop. */
export default function AdminScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const hasConsole = useHasConsole();

  if (!isSupervisor(organisation)) return <Redirect href="/" />;
  if (hasConsole) return <DispatchConsole />;

  const header = (
    <Header size="large" title={t('admin.title')} subtitle={organisation.name}>
      <Button
        size="compact"
        icon="user-plus"
        label={t('admin.members.invite')}
        onPress={() => router.push('/invites/new')}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <SosInbox />
      <DispatchSection />
      <TeamSection />
    </Screen>
  );
}
