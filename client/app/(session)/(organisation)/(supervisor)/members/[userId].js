import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMember, useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { MemberDetails } from '~/components/admin/member-details';
import { Header } from '~/components/header';
import { DismissTo } from '~/components/navigation/dismiss-to';
import { QueryState } from '~/components/query-state';
import { Screen } from '~/components/screen';

export default function MemberScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const organisation = useOrganisation();
  const membersQuery = useMembers(organisation.id);
  const member = useMember(organisation.id, userId);

  return (
    <Screen header={<Header title={t('admin.member.title')} backHref="/members" />}>
      <QueryState query={membersQuery} isEmpty={() => !member} empty={<DismissTo href="/members" />}>
        {() => <MemberDetails member={member} />}
      </QueryState>
    </Screen>
  );
}
