import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '~/components/button';
import { MicrophoneSettingsButton } from '~/components/talk/microphone-settings-button';
import { updateSettings } from '~/redux/settings-slice';

/** The action that ends a disabled PTT `state`, if the user has one. The offline banner has its own. */
export function RecoveryButton({ state }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (state === 'microphoneDenied') return <MicrophoneSettingsButton />;
  if (state !== 'offDuty') return null;
  return (
    <Button
      size="compact"
      icon="check-circle"
      label={t('talk.action.goOnDuty')}
      onPress={() => dispatch(updateSettings({ onDuty: true }))}
    />
  );
}
