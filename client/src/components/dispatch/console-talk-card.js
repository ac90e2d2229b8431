import { useWindowDimensions, View } from 'react-native';

import { Card } from '~/components/card';
import { PttButton } from '~/components/talk/ptt-button';
import { SpaceBarHint } from '~/components/talk/space-bar-hint';
import { TalkStatus } from '~/components/talk/talk-status';
import { usePttView } from '~/components/talk/use-ptt-view';
import { useTalkTarget } from '~/hooks/use-talk-target';

const BUTTON_SIZE = 172;
const SHORT_WINDOW_MAX_HEIGHT = 760;

/** The console's PTT. Like the space bar, it talks to the peer during a call and else on the selected channel. */
export function ConsoleTalkCard() {
  const { height } = useWindowDimensions();
  const target = useTalkTarget();
  const view = usePttView(target?.id);

  return (
    <Card className="p-3 pb-4">
      <TalkStatus view={view} idleDetail={target?.name} />
      <View className={height < SHORT_WINDOW_MAX_HEIGHT ? 'py-2' : 'py-10'}>
        <PttButton view={view} size={BUTTON_SIZE} />
      </View>
      <View className="min-h-5">
        {view.isDisabled ? null : <SpaceBarHint channelName={target?.isDirect ? undefined : target?.name} />}
      </View>
    </Card>
  );
}
