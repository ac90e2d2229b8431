import { useTranslation } from 'react-i18next';

import { MemberActions } from '~/components/dispatch/member-actions';
import { MemberDispatchRows } from '~/components/dispatch/member-dispatch-rows';
import { Section } from '~/components/section';
import { useRadio } from '~/hooks/use-radio';
import { useRadioTopic } from '~/hooks/use-radio-topic';
import { useSession } from '~/hooks/use-session';

/** The dashboard's row actions on a member's own page, where a free organisation sees them locked. */
export function MemberDispatchSection({ member }) {
  const { t } = useTranslation();
  const { userId } = member;
  useRadioTopic('overview');
  const presence = useRadio(({ onlineMembers }) => onlineMembers?.find((other) => other.userId === userId));
  const entry = { userId, member, isOnline: Boolean(presence), channelKey: presence?.channelKey };

  if (useSession().userId === userId) return null;
  return (
    <MemberActions entries={[entry]}>
      <Section title={t('dispatch.title')}>
        <MemberDispatchRows entry={entry} />
      </Section>
    </MemberActions>
  );
}
