import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';
import { Badge } from '~/components/badge';
import { Card } from '~/components/card';
import { Header } from '~/components/header';
import { IconTile } from '~/components/icon-tile';
import { LeaveControl } from '~/components/organisation/leave-control';
import { OwnerControls } from '~/components/organisation/owner-controls';
import { Screen } from '~/components/screen';
import { Section } from '~/components/section';
import { SettingsRow } from '~/components/settings-row';
import { Text } from '~/components/text';
import { useRoleLabels } from '~/hooks/use-role-labels';
import { isOwner, isPremium } from '~/utils/permissions';

export default function OrganisationScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const roleLabels = useRoleLabels();
  const owner = useMembers(organisation.id).data?.find(({ role }) => role === 'owner');

  return (
    <Screen header={<Header title={t('organisations.details')} backHref="/settings" />}>
      <Card className="items-center gap-2.5 p-5">
        <IconTile icon={isPremium(organisation) ? 'briefcase' : 'users'} size={64} />
        <Text variant="title" className="text-center">
          {organisation.name}
        </Text>
        <Badge
          label={isPremium(organisation) ? t('organisations.plans.premium') : t('organisations.plans.free')}
        />
      </Card>
      <Section>
        <SettingsRow icon="user" label={t('organisations.yourRole')} value={roleLabels[organisation.role]} />
        {owner && !isOwner(organisation) ? (
          <SettingsRow icon="award" label={roleLabels.owner} value={owner.displayName} />
        ) : null}
        <SettingsRow
          icon="repeat"
          label={t('organisations.switchTitle')}
          onPress={() => router.push('/organisations')}
        />
      </Section>
      {isOwner(organisation) ? (
        <OwnerControls organisation={organisation} />
      ) : (
        <LeaveControl organisation={organisation} />
      )}
    </Screen>
  );
}
