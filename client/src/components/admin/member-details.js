import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannels } from '~/api/channels';
import { useChangeRole, useRemoveMember } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { Avatar } from '~/components/avatar';
import { Card } from '~/components/card';
import { MemberDispatchSection } from '~/components/dispatch/member-dispatch-section';
import { DirectTalkButton } from '~/components/direct/direct-talk-button';
import { MutationDialog } from '~/components/mutation-dialog';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { Text } from '~/components/text';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useErrorToast } from '~/hooks/use-error-toast';
import { useSession } from '~/hooks/use-session';
import { formatDate } from '~/utils/format-time';
import { joinDetails } from '~/utils/join-details';
import { canRemoveMember, isOwner, isSupervisor } from '~/utils/permissions';

import { ChannelAccessRow } from './channel-access-row';
import { RoleRow } from './role-row';

/** A supervisor's controls for `member`: direct talk, role, private channels and removal. */
export function MemberDetails({ member }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const organisation = useOrganisation();
  const { userId } = useSession();
  const showErrorToast = useErrorToast();
  const privateChannels = useChannels(organisation.id).data?.filter(({ isPrivate }) => isPrivate) ?? [];
  const changeRole = useChangeRole(organisation.id, member.userId);
  const removeMember = useRemoveMember(organisation.id, member.userId);
  const [isRemoveDialogOpen, setIsRemoveDialogOpen] = useState(false);

  const name = member.displayName ?? t('admin.members.unnamed');
  const joinedText = t('admin.member.joined', { date: formatDate(member.joinedAt, dateLocale) });
  const canChangeRole = isOwner(organisation) && !isOwner(member);

  return (
    <>
      <Card className="items-center gap-1 p-5">
        <Avatar userId={member.userId} name={member.displayName} photoUrl={member.photoUrl} size={80} />
        <Text variant="title" className="pt-2 text-center">
          {name}
        </Text>
        <Text variant="callout" tone="muted" className="text-center">
          {joinDetails(member.callsign, joinedText)}
        </Text>
        {member.userId === userId ? null : (
          <DirectTalkButton userId={member.userId} size="compact" className="mt-3" />
        )}
      </Card>
      <Section footer={isOwner(organisation) ? undefined : t('admin.role.ownerOnly')}>
        <RoleRow
          role={changeRole.isPending ? changeRole.variables : member.role}
          onChange={
            canChangeRole ? (role) => changeRole.mutate(role, { onError: showErrorToast }) : undefined
          }
        />
      </Section>
      <MemberDispatchSection member={member} />
      {privateChannels.length > 0 ? (
        <Section
          title={t('admin.member.privateChannels')}
          footer={isSupervisor(member) ? t('admin.member.supervisorAccess') : undefined}
        >
          {privateChannels.map((channel) => (
            <ChannelAccessRow key={channel.id} channel={channel} member={member} />
          ))}
        </Section>
      ) : null}
      {canRemoveMember(organisation, member) ? (
        <SettingsRow
          icon="user-x"
          tone="danger"
          label={t('admin.member.remove')}
          onPress={() => setIsRemoveDialogOpen(true)}
        />
      ) : null}
      {isRemoveDialogOpen ? (
        <MutationDialog
          isDestructive
          title={t('admin.member.removeQuestion', { name })}
          message={t('admin.member.removeMessage')}
          confirmLabel={t('admin.member.removeConfirm')}
          mutation={removeMember}
          onClose={() => setIsRemoveDialogOpen(false)}
        />
      ) : null}
    </>
  );
}
