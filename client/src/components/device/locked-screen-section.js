import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog } from '~/components/confirm-dialog';
import { Section } from '~/components/section';
import { SwitchRow } from '~/components/switch-row';
import { useRuntime } from '~/contexts/runtime-context';
import { useSettings } from '~/hooks/use-settings';
import { updateSettings } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';

/** The iPhone's opt-in to an open microphone, which transmitting from the locked screen needs. */
export function LockedScreenSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { radio } = useRuntime();
  const { lockedScreenTalk } = useSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  async function enableLockedScreenTalk() {
    setIsConfirming(false);
    if ((await radio.requestMicrophonePermission()) === 'granted') {
      dispatch(updateSettings({ lockedScreenTalk: true }));
    } else {
      dispatch(showToast({ message: t('device.key.lockedScreen.microphoneDenied'), tone: 'error' }));
    }
  }

  return (
    <Section title={t('device.key.lockedScreen.section')} footer={t('device.key.lockedScreen.footer')}>
      <SwitchRow
        icon="lock"
        label={t('device.key.lockedScreen.label')}
        value={lockedScreenTalk}
        onValueChange={(isOn) =>
          isOn ? setIsConfirming(true) : dispatch(updateSettings({ lockedScreenTalk: false }))
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={enableLockedScreenTalk}
        title={t('device.key.lockedScreen.confirmTitle')}
        message={t('device.key.lockedScreen.confirmMessage')}
        confirmLabel={t('device.key.lockedScreen.confirm')}
      />
    </Section>
  );
}
