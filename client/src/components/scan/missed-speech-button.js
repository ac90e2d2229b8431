import { useTranslation } from 'react-i18next';

import { IconButton } from '~/components/icon-button';
import { useRuntime } from '~/contexts/runtime-context';
import { useReplays } from '~/hooks/use-replays';

/** Plays the oldest transmission that was missed on `channel`. */
export function MissedSpeechButton({ channel }) {
  const { t } = useTranslation();
  const { radio } = useRuntime();
  const replay = useReplays().findLast(({ isMissed, channelKey }) => isMissed && channelKey === channel.id);

  return (
    <IconButton
      variant="plain"
      tone="accent"
      icon="play-circle"
      iconSize={24}
      label={t('scan.playMissed', { channel: channel.name })}
      onPress={() => radio.playReplay(replay.id)}
    />
  );
}
