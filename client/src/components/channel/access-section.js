import { useTranslation } from 'react-i18next';

import { useChannelMembers } from '~/api/channel-members';
import { useMembers } from '~/api/members';
import { MemberSearchList } from '~/components/admin/member-search-list';
import { Banner } from '~/components/banner';
import { QueryState } from '~/components/query-state';
import { Section } from '~/components/section';

import { AccessRow } from './access-row';

/** Who may join the private `channel`. */
export function AccessSection({ channel }) {
  const { t } = useTranslation();
  const { data: members = [] } = useMembers(channel.orgId);
  const accessQuery = useChannelMembers(channel.id);
  return (
    <Section title={t('channels.access.title')}>
      <Banner tone="accent" icon="lock" message={t('channels.access.notice')} />
      <QueryState query={accessQuery}>
        {() => (
          <MemberSearchList
            members={members}
            renderMember={(member) => <AccessRow key={member.userId} channel={channel} member={member} />}
          />
        )}
      </QueryState>
    </Section>
  );
}
