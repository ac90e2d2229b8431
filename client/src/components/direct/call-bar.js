import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { getCallAppearance } from '~/components/direct/call-appearance';
import { CallButtons } from '~/components/direct/call-buttons';
import { useCallTime } from '~/components/direct/use-call-time';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { useRuntime } from '~/contexts/runtime-context';
import { useCallPeer } from '~/hooks/use-call-peer';

/** A minimised `call`, ringing or active. A press restores its dialog or its talk screen. */
export function CallBar({ call }) {
  const { t } = useTranslation();
  const { directTalk } = useRuntime();
  const peer = useCallPeer(call);
  const time = useCallTime(call);
  const { label, tone } = getCallAppearance(call.kind, t);
  const isActive = call.state === 'active';

  function restoreCall() {
    if (isActive) router.navigate(`/direct-sessions/${call.id}`);
    else directTalk.setMinimised(call.id, false);
  }

  return (
    <View
      testID="call-bar"
      className={`w-full max-w-form flex-row items-center gap-2 self-center rounded-[28px] border-2 bg-bar pe-1 ${call.kind === 'adminCall' ? 'border-warning-fill' : 'border-accent'}`}
    >
      <Touchable
        aria-label={t('direct.openCall', { kind: label, name: peer.name })}
        onPress={restoreCall}
        className="min-h-[52px] flex-1 flex-row items-center gap-2.5 rounded-[26px] ps-1.5"
      >
        <Avatar {...peer.avatarProps} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {peer.name}
          </Text>
          <Text
            variant="caption"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {`${isActive || call.isIncoming ? label : t('direct.ringing')} · ${time.text}`}
          </Text>
        </View>
      </Touchable>
      <CallButtons call={call} isCompact />
    </View>
  );
}
