import { useWindowDimensions, View } from 'react-native';

import { Card } from '~/components/card';
import { PttButton } from '~/components/talk/ptt-button';
import { SpaceBarHint } from '~/components/talk/space-bar-hint';
import { TalkStatus } from '~/components/talk/talk-status';
import { usePttView } from '~/components/talk/use-ptt-view';
import { useIsWide } from '~/hooks/use-is-wide';

const MAX_BUTTON_SIZE = 280;
const SIDE_PANEL_MIN_WINDOW_WIDTH = 1200;

/**
 * Status, PTT button and controls for any `channelKey`: a channel, a direct session or 'broadcast'.
 * `panel` takes the spare height, or a column of its own on a desktop. `controls` are TalkControls.
 * The other props are those of TalkStatus.
 */
export function TalkPane({ channelKey, target, panel, controls, ...statusProps }) {
  const view = usePttView(channelKey);
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const hasSidePanel = width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const hasInlinePanel = Boolean(panel) && !hasSidePanel;
  // A short window gives the button a smaller share, which leaves room for the status and its action.
  const buttonSize = Math.round(
    Math.min(MAX_BUTTON_SIZE, width * 0.64, height * (height < 700 ? 0.27 : 0.3)),
  );

  return (
    <View className="flex-1 flex-row gap-3">
      <View className="flex-1 gap-2">
        <Card className="px-3 py-3.5">
          <TalkStatus view={view} {...statusProps} />
        </Card>
        {hasInlinePanel ? panel : null}
        <View
          className={`justify-center gap-5 ${height < 700 ? 'py-0' : 'py-6'} ${hasInlinePanel ? '' : 'flex-1'}`}
        >
          <PttButton view={view} target={target} size={buttonSize} />
          {isWide ? <SpaceBarHint /> : null}
        </View>
        {controls ? (
          <View className="w-full max-w-[420px] flex-row justify-around self-center">{controls}</View>
        ) : null}
      </View>
      {panel && hasSidePanel ? <View className="w-[340px]">{panel}</View> : null}
    </View>
  );
}
