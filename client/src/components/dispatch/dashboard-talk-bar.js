import { View } from 'react-native';

import { ScanBar } from '~/components/scan/scan-bar';
import { TalkBar } from '~/components/talk/talk-bar';
import { useTalkTarget } from '~/hooks/use-talk-target';

/** PTT for the dashboards that have no talk pane. */
export function DashboardTalkBar() {
  const target = useTalkTarget();

  if (!target) return null;
  return (
    <View className="gap-2">
      <ScanBar />
      <TalkBar target={target} />
    </View>
  );
}
