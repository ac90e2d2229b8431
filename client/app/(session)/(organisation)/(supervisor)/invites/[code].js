import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useInvites } from '~/api/invites';
import { useOrganisation } from '~/api/organisations';
import { InviteDetails } from '~/components/admin/invite-details';
import { Header } from '~/components/header';
import { DismissTo } from '~/components/navigation/dismiss-to';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';

export default function InviteScreen() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams();
  const organisation = useOrganisation();
  const invitesQuery = useInvites(organisation.id);
  const invite = invitesQuery.data?.find((candidate) => candidate.code === code);

  return (
    <Screen
      header={<Header title={t('admin.invite.title')} subtitle={organisation.name} backHref="/invites" />}
    >
      <QueryState query={invitesQuery} isEmpty={() => !invite} empty={<DismissTo href="/invites" />}>
        {() => <InviteDetails invite={invite} />}
      </QueryState>
    </Screen>
  );
}
