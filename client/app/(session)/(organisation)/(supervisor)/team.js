import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { TeamSection } from '~/components/admin/team-section';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';

/** Team management for a window in which the console takes the Admin tab. */
export default function TeamScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('admin.title')} subtitle={useOrganisation().name} backHref="/admin" />}>
      <TeamSection />
    </Screen>
  );
}
