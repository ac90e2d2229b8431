import { useTranslation } from 'react-i18next';

import { Avatar } from '~/components/avatar';
import { StatusLine } from '~/components/talk/status-line';
import { Waveform } from '~/components/talk/waveform';
import { useNow } from '~/hooks/use-now';
import { useSession } from '~/hooks/use-session';
import { useSpeaker } from '~/hooks/use-speaker';
import { formatDuration } from '~/utils/format-time';
import { joinDetails } from '~/utils/join-details';

function describeAudience({ t, listenerCount, duration }) {
  if (listenerCount === undefined) return duration;
  if (listenerCount === 0) return t('talk.status.noListeners', { duration });
  return t('talk.status.listeners', { count: listenerCount, duration });
}

function describeSpeech({ t, view, duration }) {
  if (view.isReplay) return t('talk.status.replay');
  if (view.kind === 'broadcast') return t('talk.status.broadcastFor', { duration });
  if (view.kind === 'sos') return t('talk.status.sosFor', { duration });
  return t('talk.status.talkingFor', { duration });
}

/** Who is on the air, for how long, and how loud. */
export function LiveStatus({ view, listenerCount }) {
  const { t } = useTranslation();
  const self = useSpeaker(useSession().userId);
  const nowMs = useNow(250);
  const duration = formatDuration(nowMs - (view.startedAtMs ?? nowMs));
  const tone = view.isTransmitting ? 'warning' : 'receiving';

  return (
    <StatusLine
      leading={<Avatar {...(view.speaker ?? self).avatarProps} size={52} />}
      title={view.isTransmitting ? view.summary : view.speaker.name}
      detail={
        view.isTransmitting
          ? describeAudience({ t, listenerCount, duration })
          : joinDetails(view.speaker.callsign, describeSpeech({ t, view, duration }))
      }
      detailTone={tone}
      trailing={<Waveform tone={tone} />}
    />
  );
}
