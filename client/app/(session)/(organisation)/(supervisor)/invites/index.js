import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useInvites } from '~/api/invites';
import { useOrganisation } from '~/api/organisations';
import { InviteRow } from '~/components/admin/invite-row';
import { EmptyState } from '~/components/empty-state';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { QueryState } from '~/components/query-state';
import { RowList } from '~/components/row-list';
import { Screen } from '~/components/screen';

const openNewInvite = () => router.push('/invites/new');

export default function InvitesScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const invitesQuery = useInvites(organisation.id);

  const header = (
    <Header title={t('admin.invites.title')} subtitle={organisation.name} backHref="/admin">
      <IconButton icon="plus" label={t('admin.newInvite.title')} onPress={openNewInvite} />
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="user-plus"
      title={t('admin.invites.emptyTitle')}
      hint={t('admin.invites.emptyHint')}
      actionLabel={t('admin.invitePeople')}
      onAction={openNewInvite}
    />
  );

  return (
    <Screen scroll={false} header={header}>
      <QueryState query={invitesQuery} isEmpty={(invites) => invites.length === 0} empty={emptyState}>
        {(invites) => (
          <RowList
            data={invites}
            keyExtractor={({ code }) => code}
            renderRow={(invite) => <InviteRow invite={invite} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
