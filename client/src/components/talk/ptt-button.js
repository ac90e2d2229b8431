import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { Halo } from '~/components/talk/halo';
import { PttDisc } from '~/components/talk/ptt-disc';
import { PttSurface } from '~/components/talk/ptt-surface';
import { SecondsLeft } from '~/components/talk/seconds-left';
import { SpinnerRing } from '~/components/talk/spinner-ring';
import { TimeLimitRing } from '~/components/talk/time-limit-ring';
import { Text } from '~/components/text';
import { HALO_COLORS } from '~/constants/theme';
import { useAudioLevel } from '~/hooks/use-audio-level';

const INNER_HALO_RATIO = 1.1;
const OUTER_HALO_RATIO = 1.21;

/** The large PTT button of diameter `size`, with its halos and ring. `view` is from `usePttView`. */
export function PttButton({ view, target, size }) {
  const level = useAudioLevel();
  const color = HALO_COLORS[view.fill];
  const innerSize = size * INNER_HALO_RATIO;
  const outerSize = size * OUTER_HALO_RATIO;
  const isWaiting = view.state === 'requesting' || view.state === 'connecting';
  const isEndingSoon = view.state === 'endingSoon';
  const maxGrowth = view.isTransmitting || view.speaker ? 0.1 : 0;

  return (
    <PttSurface
      view={view}
      target={target}
      className="items-center justify-center self-center rounded-full"
      style={{ width: outerSize, height: outerSize }}
    >
      <Halo size={outerSize} color={color} opacity={0.1} level={level} maxGrowth={maxGrowth} />
      <Halo
        size={innerSize}
        color={color}
        opacity={view.isTransmitting || isWaiting ? 0.06 : 0.2}
        level={level}
        maxGrowth={maxGrowth}
      />
      {isWaiting ? <SpinnerRing size={innerSize} color={color} /> : null}
      {view.isTransmitting ? (
        <TimeLimitRing
          size={innerSize}
          startedAtMs={view.startedAtMs}
          endsAtMs={view.endsAtMs}
          isEndingSoon={isEndingSoon}
        />
      ) : null}
      <PttDisc view={view} size={size}>
        {isEndingSoon ? (
          <SecondsLeft endsAtMs={view.endsAtMs} fontSize={size * 0.17} />
        ) : (
          <Icon name={view.icon} size={Math.round(size * 0.27)} tone={view.contentTone} />
        )}
        <View style={{ maxWidth: size * 0.82 }}>
          <Text
            variant={size < 200 ? 'heading' : 'title'}
            tone={view.contentTone}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {view.label}
          </Text>
        </View>
      </PttDisc>
    </PttSurface>
  );
}
