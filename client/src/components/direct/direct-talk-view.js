import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDirectTransmissions } from '~/api/direct-sessions';
import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { CallSubtitle } from '~/components/direct/call-subtitle';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { SosButton } from '~/components/sos/sos-button';
import { AudioRouteControl } from '~/components/talk/audio-route-control';
import { RecentList } from '~/components/talk/recent-list';
import { RideModeControl } from '~/components/talk/ride-mode-control';
import { TalkControl } from '~/components/talk/talk-control';
import { TalkPane } from '~/components/talk/talk-pane';
import { useReplayControl } from '~/components/talk/use-replay-control';
import { useRuntime } from '~/contexts/runtime-context';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useCallPeer } from '~/hooks/use-call-peer';
import { useRadio } from '~/hooks/use-radio';
import { getSelectedChannelId } from '~/redux/settings-slice';
import { navigateBack } from '~/utils/navigate-back';

/** The two-person talk screen of an active `call`. */
export function DirectTalkView({ call }) {
  const { t } = useTranslation();
  const { directTalk } = useRuntime();
  const bottomInset = useBottomInset();
  const channelId = useSelector(getSelectedChannelId);
  const { name } = useCallPeer(call);
  const transmissionsQuery = useDirectTransmissions(call.id);
  const replayControl = useReplayControl(call.id);
  const isPeerListening = useRadio(({ presence }) => presence[call.id]?.includes(call.peerId) ?? true);

  function endCall() {
    navigateBack('/direct');
    directTalk.endCall(call.id);
  }

  return (
    <Screen
      scroll={false}
      width="full"
      header={
        <Header title={name} subtitle={<CallSubtitle call={call} />} backHref="/direct">
          <Button
            size="compact"
            variant="secondary"
            icon="phone-off"
            label={t('direct.end')}
            onPress={endCall}
          />
          <SosButton channelKey={channelId} />
        </Header>
      }
    >
      <View className="flex-1" style={{ paddingBottom: bottomInset }}>
        <TalkPane
          channelKey={call.id}
          listenerCount={isPeerListening ? 1 : 0}
          idleTitle={isPeerListening ? t('direct.session.private') : t('direct.session.peerAway', { name })}
          idleDetail={t('direct.session.silence')}
          panel={
            <Card className="flex-1 overflow-hidden pt-1">
              <RecentList channelKey={call.id} query={transmissionsQuery} />
            </Card>
          }
          controls={
            <>
              <TalkControl {...replayControl} />
              <AudioRouteControl />
              <RideModeControl />
            </>
          }
        />
      </View>
    </Screen>
  );
}
