/** Returns the words on the PTT button for `ptt`, the result of `usePttState`. */
export function getButtonLabel(ptt, { t, talkMode }) {
  const stopLabel = ptt.isLatched ? t('talk.button.tapToStop') : t('talk.button.release');
  return {
    idle: talkMode === 'toggle' ? t('talk.button.tapToTalk') : t('talk.button.hold'),
    requesting: t('talk.button.requesting'),
    transmitting: stopLabel,
    endingSoon: stopLabel,
    receiving: t('talk.button.listening'),
    audioBlocked: t('talk.button.tapToListen'),
    busy: t('talk.button.busy'),
    preempted: t('talk.button.preempted'),
    timeLimit: t('talk.button.timeLimit'),
    cutOff: t('talk.button.cutOff'),
    refused: t('talk.button.notSent'),
    microphoneFailed: t('talk.button.notSent'),
    connecting: t('talk.button.connecting'),
    offline: t('talk.button.offline'),
    microphoneDenied: t('talk.button.listenOnly'),
    phoneCall: t('talk.button.paused'),
    offDuty: t('talk.button.offDuty'),
    noChannel: t('talk.button.noChannel'),
  }[ptt.state];
}

/** Returns `{title, hint}` for a state that needs an explanation, and undefined for the others. */
export function getExplanation(ptt, { t, otherName }) {
  return {
    requesting: { title: t('talk.status.requesting.title'), hint: t('talk.status.requesting.hint') },
    audioBlocked: { title: t('talk.status.audioBlocked.title'), hint: t('talk.status.audioBlocked.hint') },
    busy: { title: t('talk.status.busy.title'), hint: t('talk.status.pressAgain') },
    preempted: {
      title: t('talk.status.preempted.title', { name: otherName }),
      hint: t('talk.status.preempted.hint'),
    },
    timeLimit: { title: t('talk.status.timeLimit.title'), hint: t('talk.status.timeLimit.hint') },
    cutOff: { title: t('talk.status.cutOff.title'), hint: t('talk.status.cutOff.hint') },
    refused: { title: t('talk.status.refused.title'), hint: t('talk.status.refused.hint') },
    microphoneFailed: {
      title: t('talk.status.microphoneFailed.title'),
      hint: t('talk.status.microphoneFailed.hint'),
    },
    connecting: { title: t('talk.status.connecting.title'), hint: t('talk.status.connecting.hint') },
    offline: { title: t('talk.status.offline.title'), hint: t('talk.status.offline.hint') },
    microphoneDenied: {
      title: t('talk.status.microphoneDenied.title'),
      hint: t('talk.status.microphoneDenied.hint'),
    },
    phoneCall: { title: t('talk.status.phoneCall.title'), hint: t('talk.status.phoneCall.hint') },
    offDuty: { title: t('talk.status.offDuty.title'), hint: t('talk.status.offDuty.hint') },
    noChannel: { title: t('talk.status.noChannel.title'), hint: t('talk.status.noChannel.hint') },
  }[ptt.state];
}

const STATES_THAT_SHOW_SPEAKER = ['receiving', 'busy', 'microphoneDenied'];

/** Returns whether the person who is being heard matters more than the explanation of the state. */
export function isSpeakerShown(ptt) {
  return Boolean(ptt.speakerId) && STATES_THAT_SHOW_SPEAKER.includes(ptt.state);
}
