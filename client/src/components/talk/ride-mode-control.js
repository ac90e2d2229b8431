import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TalkControl } from '~/components/talk/talk-control';

/** Opens ride mode. */
export function RideModeControl() {
  const { t } = useTranslation();
  return (
    <TalkControl
      icon="maximize"
      label={t('talk.control.rideMode')}
      onPress={() => router.navigate('/ride')}
    />
  );
}
