import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { LevelBars } from '~/components/talk/level-bars';
import { Text } from '~/components/text';
import { FLOATING_SHADOW } from '~/constants/theme';
import { useChannelName } from '~/hooks/use-channel-name';
import { useSpeaker } from '~/hooks/use-speaker';

/** Names the speaker of a scanned channel. It has the size of the reply button that follows it. */
export function ScannedSpeaker({ channelKey, speakerId }) {
  const { t } = useTranslation();
  const { name, avatarProps } = useSpeaker(speakerId);
  const channel = useChannelName(channelKey);

  return (
    <View
      className="min-h-[50px] flex-row items-center gap-2.5 rounded-full bg-bar pe-5 ps-2"
      style={FLOATING_SHADOW}
    >
      <Avatar {...avatarProps} size={34} />
      <Text variant="label" tone="receiving" numberOfLines={1} className="flex-1">
        {t('scan.speaker', { name, channel })}
      </Text>
      <LevelBars />
    </View>
  );
}
