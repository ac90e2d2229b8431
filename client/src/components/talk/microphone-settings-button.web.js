import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/button';
import { ConfirmDialog } from '~/components/confirm-dialog';
import { useRuntime } from '~/contexts/runtime-context';

/** A page cannot link to the browser's site settings, so this button shows the way there. */
export function MicrophoneSettingsButton() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        size="compact"
        icon="settings"
        label={t('talk.action.openSettings')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        icon="mic"
        title={t('talk.browserMicrophone.title')}
        message={t('talk.browserMicrophone.steps')}
        cancelLabel={t('ui.close')}
        confirmLabel={t('ui.retry')}
        onConfirm={() => {
          setIsOpen(false);
          radio.requestMicrophonePermission();
        }}
      />
    </>
  );
}
