import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useOrganisation } from '~/api/organisations';
import { Card } from '~/components/card';
import { IconButton } from '~/components/icon-button';
import { IconTile } from '~/components/icon-tile';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useDateLocale } from '~/hooks/use-date-locale';
import { useNow } from '~/hooks/use-now';
import { useReplays } from '~/hooks/use-replays';
import { useSpeaker } from '~/hooks/use-speaker';
import { BROADCAST_KEY } from '~/realtime/radio-state';
import { dismissMissedBroadcasts } from '~/redux/broadcasts-slice';
import { formatDuration, formatTimeOrDate } from '~/utils/format-time';

/** Describes the newest of the missed `broadcasts`, and plays it if this device received its audio. */
export function MissedBroadcastBanner({ broadcasts }) {
  const { t } = useTranslation();
  const dateLocale = useDateLocale();
  const { radio } = useRuntime();
  const dispatch = useDispatch();
  const { id: orgId } = useOrganisation();
  const [{ senderId, startedAtMs, durationMs }] = broadcasts;
  const { name } = useSpeaker(senderId);
  const replay = useReplays(BROADCAST_KEY).find(({ grantedAt }) => grantedAt === startedAtMs);
  const time = formatTimeOrDate(startedAtMs, useNow(60_000), dateLocale);
  const count = broadcasts.length;

  return (
    <Card className="min-h-[56px] flex-row items-center py-1.5 pe-1 ps-2">
      <IconTile icon="volume-x" tone="warning" size={40} />
      <View accessible role="alert" className="flex-1 ps-3">
        <Text variant="label">{t('broadcast.missed.title', { count })}</Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {t('broadcast.missed.detail', { count, name, time, duration: formatDuration(durationMs) })}
        </Text>
      </View>
      {replay ? (
        <IconButton
          variant="plain"
          tone="accent"
          icon="play-circle"
          iconSize={24}
          label={t('broadcast.missed.play')}
          onPress={() => radio.playReplay(replay.id)}
        />
      ) : null}
      <IconButton
        variant="plain"
        tone="muted"
        icon="x"
        label={t('broadcast.missed.dismiss')}
        onPress={() => dispatch(dismissMissedBroadcasts(orgId))}
      />
    </Card>
  );
}
