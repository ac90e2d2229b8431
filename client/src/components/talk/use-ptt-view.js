import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getPttAppearance } from '~/components/talk/ptt-appearance';
import { getButtonLabel, getExplanation, isSpeakerShown } from '~/components/talk/ptt-text';
import { useChannelName } from '~/hooks/use-channel-name';
import { usePttState } from '~/hooks/use-ptt-state';
import { useRadio } from '~/hooks/use-radio';
import { useSpeaker } from '~/hooks/use-speaker';
import { BROADCAST_KEY } from '~/realtime/radio-state';

/**
 * Returns the PTT state of `channelKey` with its appearance and its words, so that every surface agrees.
 * `speaker` is who is being heard, or null. `summary` is the whole state in one line.
 */
export function usePttView(channelKey) {
  const { t } = useTranslation();
  const talkMode = useSelector((state) => state.settings.talkMode);
  // An open microphone shows on every PTT control, also after the user has opened another channel.
  const transmitChannelKey = useRadio(({ transmit }) => transmit.channelKey);
  const otherChannelName = useChannelName(
    channelKey && transmitChannelKey !== channelKey ? transmitChannelKey : null,
  );
  const livePtt = usePttState(transmitChannelKey ?? channelKey);
  const replaySpeakerId = useRadio(({ receiving }) => (receiving?.isReplay ? receiving.speakerId : null));
  const isReplay = livePtt.state === 'idle' && Boolean(replaySpeakerId);
  const ptt = isReplay ? { ...livePtt, state: 'receiving', speakerId: replaySpeakerId } : livePtt;
  const otherMember = useSpeaker(ptt.state === 'preempted' ? ptt.userId : ptt.speakerId);
  const appearance = getPttAppearance(ptt.state);
  const speaker = isSpeakerShown(ptt) ? otherMember : null;
  const explanation = getExplanation(ptt, { t, otherName: otherMember.name });

  function getTransmissionSummary() {
    if (transmitChannelKey === BROADCAST_KEY) return t('talk.status.broadcasting');
    return otherChannelName
      ? t('dispatch.members.talkingOn', { channel: otherChannelName })
      : t('talk.status.transmitting');
  }

  function getSummary() {
    if (appearance.isTransmitting) return getTransmissionSummary();
    if (ptt.state === 'busy') return t('talk.button.busy');
    if (speaker && isReplay) return t('talk.status.replayOf', { name: speaker.name });
    if (speaker && ptt.kind === 'broadcast') return t('broadcast.from', { name: speaker.name });
    if (speaker) return t('talk.status.speakerTalking', { name: speaker.name });
    return explanation?.title ?? t('talk.status.clear');
  }

  return {
    ...ptt,
    ...appearance,
    isReplay,
    speaker,
    explanation,
    label: getButtonLabel(ptt, { t, talkMode }),
    summary: getSummary(),
  };
}
