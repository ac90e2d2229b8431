import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '~/components/avatar';
import { IconButton } from '~/components/icon-button';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useRadio } from '~/hooks/use-radio';
import { useSpeaker } from '~/hooks/use-speaker';
import { formatDuration, formatTimeOrDate } from '~/utils/format-time';

/**
 * One logged transmission. It has a play button when this device still holds its audio in `replay`.
 * `source` names its channel in a list of several.
 */
export function TransmissionRow({ transmission, replay, nowMs, hasReplayColumn, source }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { radio } = useRuntime();
  const speaker = useSpeaker(transmission.speakerId);
  const isPlaying = useRadio((snapshot) => Boolean(replay) && snapshot.receiving?.replayId === replay.id);
  const time = formatTimeOrDate(transmission.startedAt, nowMs, dateLocale);
  const details = [
    transmission.kind === 'broadcast' ? t('broadcast.title') : source,
    replay?.isMissed && t('talk.recent.missed'),
  ].filter(Boolean);

  return (
    <View className="min-h-[44px] flex-row items-center ps-3">
      <Avatar {...speaker.avatarProps} size={32} />
      <View className="flex-1 pe-2 ps-3">
        <Text maxFontSizeMultiplier={1.4} variant="label" numberOfLines={1}>
          {speaker.name}
        </Text>
        {details.length > 0 ? (
          <Text
            maxFontSizeMultiplier={1.4}
            variant="small"
            tone={replay?.isMissed ? 'warning' : 'muted'}
            numberOfLines={1}
          >
            {details.join(' · ')}
          </Text>
        ) : null}
      </View>
      <Text
        maxFontSizeMultiplier={1.4}
        variant="caption"
        tone="muted"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {`${time} · ${formatDuration(transmission.durationMs)}`}
      </Text>
      <View className={hasReplayColumn ? 'w-11' : 'w-4'}>
        {replay ? (
          <IconButton
            variant="plain"
            tone="accent"
            iconSize={22}
            icon={isPlaying ? 'stop-circle' : 'play-circle'}
            label={
              isPlaying ? t('talk.control.stopReplay') : t('talk.recent.play', { name: speaker.name, time })
            }
            onPress={() => (isPlaying ? radio.stopReplay() : radio.playReplay(replay.id))}
          />
        ) : null}
      </View>
    </View>
  );
}
