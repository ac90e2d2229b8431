import { useWindowDimensions, View } from 'react-native';

import { Card } from '~/components/card';
import { PttButton } from '~/components/talk/ptt-button';
import { SpaceBarHint } from '~/components/talk/space-bar-hint';
import { TalkStatus } from '~/components/talk/talk-status';
import { usePttView } from '~/components/talk/use-ptt-view';
import { DESKTOP_MIN_WIDTH } from '~/constants/theme';
import { useIsWide } from '~/hooks/use-is-wide';

const MAX_BUTTON_SIZE = 280;
const SHORT_WINDOW_MAX_HEIGHT = 700;

/** In a short window a disabled button gives way to the offline banner or the recovery action. */
function getButtonSize({ width, height, isShort, isDisabled }) {
  const shortWindowShare = isDisabled ? 0.21 : 0.27;
  return Math.round(Math.min(MAX_BUTTON_SIZE, width * 0.64, height * (isShort ? shortWindowShare : 0.3)));
}

/**
 * Status, PTT button and controls for any `channelKey`: a channel, a direct session or 'broadcast'.
 * `panel` takes the spare height, or a column of its own on a desktop. `controls` are TalkControls.
 * The other props are those of TalkStatus.
 */
export function TalkPane({ channelKey, target, panel, controls, listenerCount, ...statusProps }) {
  const view = usePttView(channelKey);
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  const isDesktop = width >= DESKTOP_MIN_WIDTH;
  const isShort = height / fontScale < SHORT_WINDOW_MAX_HEIGHT;
  const hasInlinePanel = Boolean(panel) && !isDesktop;
  const buttonSize = getButtonSize({ width, height, isShort, isDisabled: view.isDisabled });

  return (
    <View className="flex-1 flex-row gap-3">
      <View className={`flex-1 gap-2 rounded-2xl ${isDesktop ? 'bg-card p-2 pb-6' : ''}`}>
        <Card className={`px-3 ${isShort ? 'py-2' : 'py-3'}`}>
          <TalkStatus
            view={view}
            listenerCount={view.channelKey === channelKey ? listenerCount : undefined}
            {...statusProps}
          />
        </Card>
        {hasInlinePanel ? panel : null}
        <View className={`justify-center gap-5 ${isShort ? '' : 'py-3'} ${hasInlinePanel ? '' : 'flex-1'}`}>
          <PttButton view={view} target={target} size={buttonSize} />
          {isWide ? <View className="h-5">{view.isDisabled ? null : <SpaceBarHint />}</View> : null}
        </View>
        {controls ? (
          <View className="w-full max-w-[380px] flex-row justify-around self-center">{controls}</View>
        ) : null}
      </View>
      {panel && isDesktop ? <View className="w-[340px]">{panel}</View> : null}
    </View>
  );
}
