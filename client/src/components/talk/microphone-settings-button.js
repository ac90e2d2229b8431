import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '~/components/button';

/** Opens the app's page in the system settings, where the microphone permission is. */
export function MicrophoneSettingsButton() {
  const { t } = useTranslation();
  return (
    <Button
      size="compact"
      icon="settings"
      label={t('talk.action.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
