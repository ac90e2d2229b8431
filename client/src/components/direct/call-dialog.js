import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '~/components/badge';
import { getCallAppearance, getRingingText } from '~/components/direct/call-appearance';
import { CallButtons } from '~/components/direct/call-buttons';
import { RingCountdown } from '~/components/direct/ring-countdown';
import { RingingAvatar } from '~/components/direct/ringing-avatar';
import { useCallWarnings } from '~/components/direct/use-call-warnings';
import { IconButton } from '~/components/icon-button';
import { OverlayModal } from '~/components/overlay-modal';
import { Text } from '~/components/text';
import { PAGE_PADDING } from '~/constants/theme';
import { useRuntime } from '~/contexts/runtime-context';
import { useCallPeer } from '~/hooks/use-call-peer';
import { joinDetails } from '~/utils/join-details';

/** A ringing `call`, incoming or outgoing, over whatever is on screen. */
export function CallDialog({ call }) {
  const { t } = useTranslation();
  const { directTalk } = useRuntime();
  const insets = useSafeAreaInsets();
  const peer = useCallPeer(call);
  const warnings = useCallWarnings(call);
  const { label, icon, tone, gradient, haloName } = getCallAppearance(call.kind, t);
  const minimiseCall = () => directTalk.setMinimised(call.id, true);

  return (
    <OverlayModal label={label} onClose={minimiseCall}>
      {/* A browser focuses the first focusable element. On a button, the space bar would not accept. */}
      <View
        tabIndex={-1}
        className="flex-1 items-center justify-center bg-backdrop px-4 web:outline-none"
        style={{ paddingTop: insets.top + PAGE_PADDING, paddingBottom: insets.bottom + PAGE_PADDING }}
      >
        <View
          testID="call-dialog"
          className={`w-full max-w-[400px] shrink overflow-hidden rounded-[20px] border-2 bg-card ${call.kind === 'adminCall' ? 'border-warning-fill' : 'border-card'}`}
        >
          <View className="flex-row items-center justify-between pe-1.5 ps-4 pt-1.5">
            <Badge label={label} icon={icon} tone={tone} />
            <IconButton
              icon="minimize-2"
              variant="plain"
              tone="muted"
              label={t('direct.minimise')}
              onPress={minimiseCall}
            />
          </View>
          <ScrollView tabIndex={0} contentContainerClassName="items-center gap-3 px-5">
            <RingingAvatar haloName={haloName} {...peer.avatarProps} />
            <View className="gap-1">
              <Text variant="display" role="heading" aria-level={2} numberOfLines={2} className="text-center">
                {peer.name}
              </Text>
              <Text tone={tone} className="text-center">
                {joinDetails(peer.member?.callsign, getRingingText(call, t))}
              </Text>
            </View>
            {warnings.length > 0 ? (
              <Text variant="callout" tone="muted" className="text-center">
                {warnings.join('\n')}
              </Text>
            ) : null}
            <RingCountdown call={call} gradient={gradient} />
          </ScrollView>
          <View className="flex-row justify-center gap-10 p-5">
            <CallButtons call={call} />
          </View>
        </View>
      </View>
    </OverlayModal>
  );
}
