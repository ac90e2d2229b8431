import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useIsWide } from '~/hooks/use-is-wide';
import { useSelectedChannel } from '~/hooks/use-selected-channel';
import { useSetting } from '~/hooks/use-setting';
import { useSystemStatus } from '~/hooks/use-system-status';

/** Gives the reason for notifications before a desktop browser asks. Phones ask when their service starts. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { notifications } = useRuntime().adapters;
  const isDesktopBrowser = useIsWide() && Platform.OS === 'web';
  const [permission] = useSystemStatus(notifications.getPermission);
  const [isAnswered, setIsAnswered] = useSetting('hasRequestedNotifications');
  const isListening = Boolean(useSelectedChannel());
  if (!isDesktopBrowser || !isListening || isAnswered || permission !== 'undetermined') return null;

  function requestPermission() {
    setIsAnswered(true);
    notifications.requestPermission();
  }

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="bell" size={40} />
        <Text variant="callout" className="flex-1">
          {t('navigation.notifications.reason')}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-end gap-1">
        <Button
          size="compact"
          variant="ghost"
          label={t('navigation.notifications.dismiss')}
          onPress={() => setIsAnswered(true)}
        />
        <Button size="compact" label={t('navigation.notifications.allow')} onPress={requestPermission} />
      </View>
    </Card>
  );
}
