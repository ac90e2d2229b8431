import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DeliveryReport } from '~/components/broadcast/delivery-report';
import { PttButton } from '~/components/talk/ptt-button';
import { SpaceBarHint } from '~/components/talk/space-bar-hint';
import { TalkStatus } from '~/components/talk/talk-status';
import { usePttView } from '~/components/talk/use-ptt-view';
import { useRuntime } from '~/contexts/runtime-context';
import { useIsWide } from '~/hooks/use-is-wide';
import { useRadio } from '~/hooks/use-radio';
import { useRadioEvent } from '~/hooks/use-radio-event';
import { useRadioTopic } from '~/hooks/use-radio-topic';
import { useSettings } from '~/hooks/use-settings';
import { BROADCAST_KEY } from '~/realtime/radio-state';

const MAX_BUTTON_SIZE = 200;

/** Hold-to-talk on every channel, then the delivery report. While it shows, the PTT keys broadcast too. */
export function BroadcastPane() {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const { height } = useWindowDimensions();
  const isWide = useIsWide();
  const { talkMode } = useSettings();
  const pttView = usePttView(BROADCAST_KEY);
  const idleLabel = talkMode === 'toggle' ? t('broadcast.tap') : t('broadcast.hold');
  const view = pttView.state === 'idle' ? { ...pttView, label: idleLabel } : pttView;
  const listenerCount = useRadio(({ onlineMembers }) =>
    onlineMembers ? Math.max(0, onlineMembers.length - 1) : undefined,
  );
  const [report, setReport] = useState(null);

  useRadioTopic('overview');
  useRadioEvent('broadcast.report', setReport);
  useEffect(() => radio.overrideTarget({ channelKey: BROADCAST_KEY }), [radio]);
  if (report && view.isTransmitting) setReport(null);

  // The button comes last: a sheet grows upwards, so the report never moves it away from the thumb.
  return (
    <View testID="broadcast-pane" className="gap-3 px-1 pb-2">
      {report ? <DeliveryReport report={report} /> : null}
      {report && view.state === 'idle' ? null : (
        <View className="rounded-2xl bg-page p-3">
          <TalkStatus
            view={view}
            listenerCount={listenerCount}
            idleTitle={t('broadcast.ready')}
            idleDetail={t('broadcast.readyHint')}
          />
        </View>
      )}
      <View className="py-2">
        <PttButton view={view} size={Math.round(Math.min(MAX_BUTTON_SIZE, height * 0.28))} />
      </View>
      {isWide && !view.isDisabled ? <SpaceBarHint /> : null}
    </View>
  );
}
