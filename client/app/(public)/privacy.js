import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { Header } from '~/components/header';
import { IconTile } from '~/components/icon-tile';
import { Screen } from '~/components/screen';
import { Text } from '~/components/text';
import { useSession } from '~/hooks/use-session';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const { status } = useSession();
  const topics = [
    { icon: 'mic', title: t('privacy.voice.title'), body: t('privacy.voice.body') },
    { icon: 'headphones', title: t('privacy.listeners.title'), body: t('privacy.listeners.body') },
    { icon: 'map-pin', title: t('privacy.location.title'), body: t('privacy.location.body') },
    { icon: 'user', title: t('privacy.profile.title'), body: t('privacy.profile.body') },
    { icon: 'lock', title: t('privacy.services.title'), body: t('privacy.services.body') },
    { icon: 'trash-2', title: t('privacy.control.title'), body: t('privacy.control.body') },
  ];
  return (
    <Screen header={<Header title={t('privacy.title')} backHref="/" />}>
      <Text tone="muted" className="px-1">
        {t('privacy.summary')}
      </Text>
      {topics.map(({ icon, title, body }) => (
        <Card key={icon} className="gap-2.5 p-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} size={40} />
            <Text variant="heading" role="heading" aria-level={2} className="flex-1">
              {title}
            </Text>
          </View>
          <Text variant="callout">{body}</Text>
        </Card>
      ))}
      {status === 'signedIn' ? (
        <Button
          variant="secondary"
          label={t('privacy.manage')}
          onPress={() => router.dismissTo('/account')}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('signIn.callback.back')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      )}
    </Screen>
  );
}
