import { useSelector } from 'react-redux';

import { useOrganisations } from '~/api/organisations';
import { BroadcastFrame } from '~/components/broadcast/broadcast-frame';
import { DismissTo } from '~/components/navigation/dismiss-to';
import { NavigationFrame } from '~/components/navigation/navigation-frame';
import { PageStack } from '~/components/navigation/page-stack';
import { PendingScreen } from '~/components/navigation/pending-screen';
import { OrganisationContext } from '~/contexts/organisation-context';

// A deep link opens above the tabs, so Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

/** Requires a selected organisation, and remounts its screens when the user switches to another. */
export default function OrganisationLayout() {
  const selectedOrgId = useSelector((state) => state.settings.selectedOrgId);
  const organisationsQuery = useOrganisations();
  const organisation = organisationsQuery.data?.find(({ id }) => id === selectedOrgId);

  if (selectedOrgId && !organisationsQuery.data) return <PendingScreen query={organisationsQuery} />;
  if (!organisation) return <DismissTo href="/organisations" />;

  return (
    <OrganisationContext key={organisation.id} value={organisation}>
      <NavigationFrame>
        <BroadcastFrame>
          <PageStack />
        </BroadcastFrame>
      </NavigationFrame>
    </OrganisationContext>
  );
}
