import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from '~/components/gradient-fill';
import { Icon } from '~/components/icon';
import { ScanBar } from '~/components/scan/scan-bar';
import { SosButton } from '~/components/sos/sos-button';
import { PttSurface } from '~/components/talk/ptt-surface';
import { RecoveryButton } from '~/components/talk/recovery-button';
import { SecondsLeft } from '~/components/talk/seconds-left';
import { usePttView } from '~/components/talk/use-ptt-view';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { PAGE_PADDING } from '~/constants/theme';

/** The whole screen as one PTT button, in colours and sizes that can be read on a handlebar. */
export function RideView({ channel, onExit }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const view = usePttView(channel?.id);
  const tone = view.contentTone;
  const fontSize = Math.min(width * 0.125, height * 0.07, 72);
  const headline = view.state === 'receiving' ? view.speaker.name : view.label;
  const detail = view.state === 'receiving' ? view.speaker.callsign : view.summary;

  return (
    <View className="flex-1">
      <StatusBar style={view.isTransmitting ? 'dark' : 'light'} />
      <PttSurface view={view} className="flex-1">
        <GradientFill name={view.fill} />
        <View className="flex-1 items-center justify-center gap-4 px-6">
          {view.state === 'endingSoon' ? (
            <SecondsLeft endsAtMs={view.endsAtMs} fontSize={fontSize * 1.6} />
          ) : (
            <Icon name={view.icon} size={Math.round(fontSize * 2.8)} tone={tone} />
          )}
          <Text
            tone={tone}
            numberOfLines={3}
            allowFontScaling={false}
            className="text-center font-bold"
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
          >
            {headline}
          </Text>
          {detail && detail !== headline ? (
            <Text variant="display" tone={tone} maxFontSizeMultiplier={1.4} className="text-center">
              {detail}
            </Text>
          ) : null}
        </View>
      </PttSurface>
      <View
        className="pointer-events-none absolute end-36 start-5 h-16 justify-center"
        style={{ top: insets.top + PAGE_PADDING }}
      >
        <Text
          variant="display"
          tone={tone}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
        >
          {channel?.name ?? t('talk.control.rideMode')}
        </Text>
      </View>
      <Touchable
        aria-label={t('talk.ride.exitLabel')}
        onPress={onExit}
        className="absolute end-3 h-16 flex-row items-center gap-2 rounded-full bg-backdrop pe-6 ps-5"
        style={{ top: insets.top + PAGE_PADDING }}
      >
        <Icon name="minimize" size={22} tone="onFill" />
        <Text variant="title" tone="onFill" maxFontSizeMultiplier={1.2}>
          {t('talk.ride.exit')}
        </Text>
      </Touchable>
      {/* Far from where a glove lands to talk, because talking is a hold too. */}
      <View className="absolute end-3 mt-[76px]" style={{ top: insets.top + PAGE_PADDING }}>
        <SosButton channelKey={channel?.id} isLarge />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute w-full max-w-form gap-2 self-center px-6"
        style={{ bottom: insets.bottom + 2 * PAGE_PADDING }}
      >
        <ScanBar />
        <View className="self-center">
          <RecoveryButton state={view.state} />
        </View>
      </View>
    </View>
  );
}
