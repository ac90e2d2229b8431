import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '~/components/gradient-fill';
import { Icon } from '~/components/icon';
import { PttSurface } from '~/components/talk/ptt-surface';
import { RecoveryButton } from '~/components/talk/recovery-button';
import { usePttView } from '~/components/talk/use-ptt-view';
import { Text } from '~/components/text';

/** A supervisor's PTT control on the sender's channel. It pre-empts whoever is talking there. */
export function SosAudioButton({ alert }) {
  const { t } = useTranslation();
  const pttView = usePttView(alert.channelKey);
  const isReady = pttView.state === 'idle' || pttView.state === 'receiving';
  const view = isReady
    ? { ...pttView, label: t('sos.audio.label', { channel: alert.channelName }) }
    : pttView;

  return (
    <>
      <PttSurface
        view={view}
        target={{ sosAlertId: alert.id }}
        testID="sos-audio-button"
        className="min-h-[56px] flex-row items-center justify-center gap-3 overflow-hidden rounded-2xl px-4 py-1.5"
      >
        <GradientFill name={view.fill} />
        <View>
          <Icon name={isReady ? 'mic' : view.icon} size={22} tone={view.contentTone} />
        </View>
        <View className="shrink">
          <Text variant="heading" tone={view.contentTone} numberOfLines={1}>
            {view.label}
          </Text>
          <Text variant="small" tone={view.contentTone} numberOfLines={1}>
            {view.state === 'idle' ? t('sos.audio.hint') : view.summary}
          </Text>
        </View>
      </PttSurface>
      <RecoveryButton state={view.state} />
    </>
  );
}
