import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner } from '~/components/banner';
import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { IconTile } from '~/components/icon-tile';
import { Pulse } from '~/components/pulse';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { getKeyKind, NO_KEY_MAPPING } from '~/device/key-mapping';
import { usePttKeyLabel } from '~/hooks/use-ptt-key-label';
import { useSettings } from '~/hooks/use-settings';
import { updateSettings } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';

const getTexts = (t) => ({
  intro: {
    android: t('device.key.intro.android'),
    ios: t('device.key.intro.ios'),
    keyboard: t('device.key.intro.keyboard'),
  },
  waitingHint: {
    android: t('device.key.waitingHint.android'),
    ios: t('device.key.waitingHint.ios'),
    keyboard: t('device.key.waitingHint.keyboard'),
  },
  usage: {
    headset: t('device.key.usage.click'),
    media: t('device.key.usage.click'),
    broadcast: t('device.key.usage.broadcast'),
    key: t('device.key.usage.key'),
    keyboard: t('device.key.usage.keyboard'),
  },
  refused: {
    volume: t('device.key.refused.volume'),
    system: t('device.key.refused.system'),
    space: t('device.key.refused.space'),
  },
});

/** Shows the mapped key, and captures another. */
export function KeyCaptureCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { adapters, device } = useRuntime();
  const keyKind = getKeyKind(useSettings());
  const keyLabel = usePttKeyLabel({ includesBleButton: false });
  const [capture, setCapture] = useState(null);
  const isCapturing = capture !== null;
  const texts = getTexts(t);
  const deviceKind = adapters.hardwareKeys.kind;

  useEffect(() => {
    if (!isCapturing) return undefined;
    return device.pttKey.startCapture({
      onRefused: (refusalReason) => setCapture({ refusalReason }),
      onCaptured() {
        setCapture(null);
        dispatch(showToast({ message: t('device.key.saved'), tone: 'success' }));
      },
    });
  }, [device, dispatch, isCapturing, t]);

  const restingHint = keyKind ? texts.usage[keyKind] : texts.intro[deviceKind];
  const restingTone = keyKind ? 'receiving' : 'accent';

  return (
    <Card className="gap-4 p-5">
      <View className="items-center gap-3 pt-2" aria-live="polite">
        <Pulse isActive={isCapturing}>
          <IconTile
            icon={keyKind && !isCapturing ? 'check' : 'disc'}
            size={88}
            tone={isCapturing ? 'warning' : restingTone}
            isRound
          />
        </Pulse>
        <View className="max-w-[340px] gap-1">
          <Text variant="title" className="text-center">
            {isCapturing ? t('device.key.waiting') : (keyLabel ?? t('device.key.none'))}
          </Text>
          <Text variant="callout" tone="muted" className="text-center">
            {isCapturing ? texts.waitingHint[deviceKind] : restingHint}
          </Text>
        </View>
      </View>
      {capture?.refusalReason ? <Banner message={texts.refused[capture.refusalReason]} /> : null}
      {isCapturing ? (
        <Button variant="secondary" label={t('ui.cancel')} onPress={() => setCapture(null)} />
      ) : (
        <View className="flex-row flex-wrap-reverse gap-2">
          {keyKind ? (
            <Button
              variant="secondary"
              label={t('device.key.remove')}
              onPress={() => dispatch(updateSettings(NO_KEY_MAPPING))}
              className="grow"
            />
          ) : null}
          <Button
            label={keyKind ? t('device.key.change') : t('device.key.choose')}
            onPress={() => setCapture({ refusalReason: null })}
            className="grow"
          />
        </View>
      )}
    </Card>
  );
}
