import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { ChannelsPane } from '~/components/channel/channels-pane';
import { EmptyState } from '~/components/empty-state';
import { ChannelTalkView } from '~/components/talk/channel-talk-view';
import { useIsWide } from '~/hooks/use-is-wide';
import { useSelectedChannel } from '~/hooks/use-selected-channel';

/** The channel list, with the selected channel's talk pane beside it in a wide window. */
export function ChannelsSplitView() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const channel = useSelectedChannel();
  // A browser keeps covered screens mounted. A tablet shows them during the back gesture, so it needs them.
  const isCovered = !useIsFocused() && Platform.OS === 'web';

  if (!isWide) return <ChannelsPane />;
  if (isCovered) return null;
  return (
    <View className="flex-1 flex-row bg-page">
      <View className="w-[47%] max-w-[380px]">
        <ChannelsPane />
      </View>
      {/* Both panes have page padding; the negative margin leaves one gap between them. */}
      <View className="-ms-3 flex-1">
        {channel ? (
          <ChannelTalkView key={channel.id} channel={channel} />
        ) : (
          <EmptyState
            icon="mic"
            title={t('talk.status.noChannel.title')}
            hint={t('talk.status.noChannel.hint')}
          />
        )}
      </View>
    </View>
  );
}
