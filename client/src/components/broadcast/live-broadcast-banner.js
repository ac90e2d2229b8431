import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '~/components/gradient-fill';
import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { useRadio } from '~/hooks/use-radio';
import { useSpeaker } from '~/hooks/use-speaker';

/** Names the sender of the live broadcast, and tells a pre-empted speaker why they were cut off. */
export function LiveBroadcastBanner({ senderId }) {
  const { t } = useTranslation();
  const { name } = useSpeaker(senderId);
  // The radio's notice clears after 3 s, but the explanation holds for the whole broadcast.
  const hasPreemptionNotice = useRadio(({ notice }) => notice?.reason === 'preempted');
  const [wasPreempted] = useState(hasPreemptionNotice);

  return (
    <View className="min-h-[56px] flex-row items-center gap-3 overflow-hidden rounded-2xl bg-receiving-fill px-4 py-2">
      <GradientFill name="receiving" />
      <Icon name="volume-2" size={22} tone="onFill" />
      <View className="flex-1">
        <Text variant="heading" tone="onFill" numberOfLines={1}>
          {t('broadcast.from', { name })}
        </Text>
        <Text variant="caption" tone="onFill" numberOfLines={2}>
          {wasPreempted ? t('broadcast.preempted') : t('broadcast.ready')}
        </Text>
      </View>
    </View>
  );
}
