import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { ConfirmDialog } from '~/components/confirm-dialog';
import { LongPressArea } from '~/components/gestures/long-press-area';
import { SosPill } from '~/components/sos/sos-pill';
import { SOS_HOLD_DURATION_MS } from '~/constants/sos';
import { useRuntime } from '~/contexts/runtime-context';

/** Returns the View props that call `onActivate` for a screen reader or a keyboard, and never for a touch. */
function getActivationProps(onActivate) {
  return Platform.OS === 'web'
    ? {
        onClick: (event) => event.detail === 0 && onActivate(),
        onContextMenu: (event) => event.preventDefault(),
      }
    : {
        onAccessibilityTap: onActivate,
        accessibilityActions: [{ name: 'activate' }],
        onAccessibilityAction: onActivate,
      };
}

/** Sends an SOS after a 2 s hold. Screen readers and keyboards, which cannot hold, get a confirmation. */
export function SosHoldButton({ orgId, channelKey, isLarge }) {
  const { t } = useTranslation();
  const { hold, queue } = useRuntime().sos;
  const [isHeld, setIsHeld] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  // A button that is unmounted during a hold never receives its end.
  useEffect(() => (isHeld ? hold.abort : undefined), [isHeld, hold]);

  function sendAlert() {
    queue.sendAlert({ orgId, channelKey });
    hold.stop();
    setIsConfirming(false);
  }

  function openConfirmation() {
    queue.preparePosition();
    setIsConfirming(true);
  }

  function beginHold() {
    setIsHeld(true);
    hold.start();
    queue.preparePosition();
  }

  function endHold() {
    hold.abort();
    setIsHeld(false);
  }

  return (
    <>
      <LongPressArea
        testId="sos-hold"
        durationMs={SOS_HOLD_DURATION_MS}
        onBegin={beginHold}
        onComplete={sendAlert}
        onEnd={endHold}
      >
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={t('sos.button.label')}
          accessibilityHint={t('sos.button.screenReaderHint')}
          className="rounded-full web:cursor-pointer web:select-none web:hover:opacity-85"
          {...getActivationProps(openConfirmation)}
        >
          <SosPill isLarge={isLarge} isHeld={isHeld} />
        </View>
      </LongPressArea>
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={sendAlert}
        title={t('sos.button.confirmTitle')}
        message={t('sos.button.disclosure')}
        confirmLabel={t('sos.button.confirm')}
      />
    </>
  );
}
