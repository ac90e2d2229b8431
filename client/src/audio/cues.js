import { createTimeout } from '~/utils/timeout';

import { getTone } from './tones';

const ALARM_PERIODS_MS = { sos: 1500, ring: 2200, adminRing: 1600, ringback: 3500 };

/** Plays tones, haptics and repeating alarms, as the user's settings allow. */
export function createCues({ playback, haptics, clock, state, getSettings }) {
  function playSamples(samples) {
    // A blocked device would queue the tone and play it late, after the next gesture.
    if (!playback.isBlocked() && !state.get().isInterrupted) playback.playTone(samples);
  }

  function playTone(name) {
    if (getSettings().tonesOn) playSamples(getTone(name));
  }

  /** @param {'granted' | 'warning' | 'error'} name */
  function playCue(name) {
    playTone(name);
    if (getSettings().hapticsOn) haptics.play(name);
  }

  function getEndTone() {
    return getSettings().tonesOn ? getTone('received') : null;
  }

  /** Repeats an alarm until the returned function is called. The tones setting does not silence it. */
  function startAlarm(name) {
    const timeout = createTimeout(clock);
    function repeatAlarm() {
      // An open microphone would send the alarm to everyone on the channel.
      if (state.get().transmit.phase === 'idle') playSamples(getTone(name));
      if (name !== 'ringback' && getSettings().hapticsOn) haptics.play('warning');
      timeout.start(repeatAlarm, ALARM_PERIODS_MS[name]);
    }
    repeatAlarm();
    return timeout.cancel;
  }

  return { playTone, playCue, getEndTone, startAlarm };
}
