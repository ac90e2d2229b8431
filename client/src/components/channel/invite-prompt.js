import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';

export const openNewInvite = () => router.push('/invites/new');

/** The next step for the owner of an organisation that has no other member. */
export function InvitePrompt() {
  const { t } = useTranslation();

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="users" isRound />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t('channels.soleMember')}</Text>
          <Text variant="caption" tone="muted">
            {t('admin.invites.emptyHint')}
          </Text>
        </View>
      </View>
      <Button icon="user-plus" label={t('admin.invitePeople')} onPress={openNewInvite} />
    </Card>
  );
}
