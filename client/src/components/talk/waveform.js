import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useReducedMotion, useSharedValue } from 'react-native-reanimated';

import { WaveformBar } from '~/components/talk/waveform-bar';
import { useTheme } from '~/contexts/theme-context';
import { useAudioLevel } from '~/hooks/use-audio-level';

const BAR_HEIGHTS = [12, 18, 26, 16, 32, 22, 36, 22, 32, 16, 26, 18, 12];
const CENTER_INDEX = (BAR_HEIGHTS.length - 1) / 2;
const NARROW_WINDOW_MAX_WIDTH = 360;
const NARROW_MAX_HISTORY_INDEX = 2;
const INITIAL_HISTORY = Array(CENTER_INDEX + 1).fill(0.5);

/** Bars that show the latest audio levels spreading from the centre, without rendering again. */
export const Waveform = memo(function Waveform({ tone }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_MAX_WIDTH;
  const level = useAudioLevel();
  const history = useSharedValue(INITIAL_HISTORY);

  useAnimatedReaction(
    () => level.get(),
    (currentLevel) => {
      if (!isMotionReduced) history.set([currentLevel, ...history.get().slice(0, -1)]);
    },
  );

  return (
    <View aria-hidden className="flex-row items-center gap-[3px]">
      {BAR_HEIGHTS.map((height, index) => {
        const historyIndex = Math.abs(index - CENTER_INDEX);
        if (isNarrow && historyIndex > NARROW_MAX_HISTORY_INDEX) return null;
        return (
          <WaveformBar
            key={index}
            history={history}
            historyIndex={historyIndex}
            height={height}
            color={colors[tone]}
          />
        );
      })}
    </View>
  );
});
