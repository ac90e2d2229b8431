import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useChannels } from '~/api/channels';
import { useInvites } from '~/api/invites';
import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { isPremium } from '~/utils/permissions';

/** The Admin tab's links to what every plan includes. */
export function TeamSection() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { data: members } = useMembers(organisation.id);
  const { data: invites } = useInvites(organisation.id);
  const { data: channels } = useChannels(organisation.id);
  return (
    <Section title={t('admin.team')}>
      <SettingsRow
        icon="users"
        label={t('admin.members.title')}
        description={t('admin.members.hint')}
        value={members?.length.toString()}
        onPress={() => router.push('/members')}
      />
      <SettingsRow
        icon="user-plus"
        label={t('admin.invites.title')}
        description={t('admin.invites.hint')}
        value={invites?.length.toString()}
        onPress={() => router.push('/invites')}
      />
      <SettingsRow
        icon="radio"
        label={t('admin.channels.title')}
        description={t('admin.channels.hint')}
        value={channels?.length.toString()}
        onPress={() => router.push('/manage-channels')}
      />
      <SettingsRow
        icon="briefcase"
        label={t('organisations.details')}
        description={t('admin.organisationHint')}
        value={isPremium(organisation) ? t('organisations.plans.premium') : t('organisations.plans.free')}
        onPress={() => router.push('/organisation')}
      />
    </Section>
  );
}
