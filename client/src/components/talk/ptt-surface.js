import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRuntime } from '~/contexts/runtime-context';
import { useHoldHandlers } from '~/hooks/use-hold-handlers';

const SOURCE = 'screen';

/** The pressable area of a PTT control. `view` is from `usePttView`; `target` adds options to the press. */
export function PttSurface({ view, target, className = '', ...props }) {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const isHeldRef = useRef(false);
  const pressOptions = { target: { channelKey: view.channelKey, ...target } };

  function startPress(options) {
    // The user asked to listen, so this press must not open the microphone.
    if (view.state === 'audioBlocked') radio.unblockAudio();
    else radio.press(SOURCE, options);
  }

  const cancelHold = useCallback(() => {
    if (isHeldRef.current) radio.cancel(SOURCE);
    isHeldRef.current = false;
  }, [radio]);

  // A control that is covered or unmounted during a hold never receives its release.
  useFocusEffect(useCallback(() => cancelHold, [cancelHold]));

  const handlers = useHoldHandlers({
    isDisabled: view.isDisabled,
    onPress: () => {
      isHeldRef.current = true;
      startPress(pressOptions);
    },
    onRelease: () => {
      isHeldRef.current = false;
      radio.release(SOURCE);
    },
    onCancel: cancelHold,
    onActivate: () => {
      if (!view.isDisabled) startPress({ ...pressOptions, mode: 'toggle' });
    },
  });

  return (
    <View
      accessible
      role="button"
      testID="ptt-button"
      aria-label={view.label}
      aria-disabled={view.isDisabled}
      accessibilityHint={view.isDisabled ? view.explanation.title : t('talk.button.screenReaderHint')}
      className={`web:touch-none web:select-none ${view.isDisabled ? 'web:cursor-not-allowed' : 'web:cursor-pointer web:hover:brightness-105'} ${className}`}
      {...handlers}
      {...props}
    />
  );
}
