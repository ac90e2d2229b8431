import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOrganisation } from '~/api/organisations';
import { useTransmissions } from '~/api/transmissions';
import { Header } from '~/components/header';
import { IconButton } from '~/components/icon-button';
import { ScanBar } from '~/components/scan/scan-bar';
import { ScanControl } from '~/components/scan/scan-control';
import { Screen } from '~/components/screen';
import { SosButton } from '~/components/sos/sos-button';
import { AudioRouteControl } from '~/components/talk/audio-route-control';
import { ChannelPanel } from '~/components/talk/channel-panel';
import { ChannelSubtitle } from '~/components/talk/channel-subtitle';
import { RideModeControl } from '~/components/talk/ride-mode-control';
import { TalkControl } from '~/components/talk/talk-control';
import { TalkPane } from '~/components/talk/talk-pane';
import { useReplayControl } from '~/components/talk/use-replay-control';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useChannelActivity } from '~/hooks/use-channel-activity';
import { useNow } from '~/hooks/use-now';
import { useSession } from '~/hooks/use-session';
import { useSpeaker } from '~/hooks/use-speaker';
import { formatRelativeTime } from '~/utils/format-time';
import { canManageChannel } from '~/utils/permissions';

function useLastTransmissionText(channelId) {
  const { t } = useTranslation();
  const transmission = useTransmissions(channelId).data?.[0];
  const { name } = useSpeaker(transmission?.speakerId);
  const nowMs = useNow(15_000);

  if (!transmission) return t('talk.status.ready');
  return t('talk.status.last', { name, age: formatRelativeTime(transmission.startedAt, nowMs, t) });
}

/** The talk screen of `channel`. Without `backHref` it is the pane beside the channel list. */
export function ChannelTalkView({ channel, backHref }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { userId } = useSession();
  const bottomInset = useBottomInset();
  const { onlineCount = channel.onlineCount } = useChannelActivity(channel.id);
  const replayControl = useReplayControl(channel.id);
  const lastTransmissionText = useLastTransmissionText(channel.id);
  // Navigation renders in one blocking task, which delays the channel's first audio. A deferred render yields.
  const isPaneShown = useDeferredValue(true, false);

  return (
    <Screen
      scroll={false}
      width="full"
      header={
        <Header
          title={channel.name}
          subtitle={<ChannelSubtitle channel={channel} onlineCount={onlineCount} />}
          backHref={backHref}
        >
          {canManageChannel(organisation, channel, userId) ? (
            <IconButton
              icon="sliders"
              label={t('channels.settings.title')}
              onPress={() => router.navigate(`/channel-settings/${channel.id}`)}
            />
          ) : null}
          <SosButton channelKey={channel.id} />
        </Header>
      }
    >
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        {isPaneShown ? (
          <TalkPane
            channelKey={channel.id}
            listenerCount={Math.max(0, onlineCount - 1)}
            idleDetail={lastTransmissionText}
            panel={
              <View className="flex-1 gap-2">
                <ChannelPanel channelId={channel.id} />
                <ScanBar />
              </View>
            }
            controls={
              <>
                <TalkControl {...replayControl} />
                <ScanControl />
                <AudioRouteControl />
                <RideModeControl />
              </>
            }
          />
        ) : null}
      </View>
    </Screen>
  );
}
