import { AudioManager } from 'react-native-audio-api';

import { createEmitter } from '~/utils/emitter';
import { createTimeout } from '~/utils/timeout';

import { createAppState } from './app-state';
import { createClock } from './clock';
import { configureAudioSession, isSessionExclusive } from './phone-audio/device';
import {
  holdAudioEngine,
  releaseAudioEngine,
  resumeAudioEngine,
  suspendAudioEngine,
} from './phone-audio/engine';

const RESUME_RETRY_INTERVAL_MS = 1000;

/** Returns iOS's audio session. The `audio` background mode lasts only while the engine runs. */
export function createAudioSession() {
  const retryTimeout = createTimeout(createClock());
  const interruptions = createEmitter();
  let isInterrupted = false;

  function setInterrupted(value) {
    if (value === isInterrupted) return;
    isInterrupted = value;
    interruptions.emit(value);
  }

  async function resumeSession({ isMixingForced }) {
    configureAudioSession({ isMixingForced });
    const isRunning = await resumeAudioEngine();
    setInterrupted(!isRunning);
    return isRunning;
  }

  async function resumeWithRetries({ isMixingForced = false } = {}) {
    retryTimeout.cancel();
    if (await resumeSession({ isMixingForced })) return;
    // In the background, iOS refuses an exclusive session while another app plays.
    retryTimeout.start(() => resumeWithRetries({ isMixingForced: true }), RESUME_RETRY_INTERVAL_MS);
  }

  function handleInterruptionStart() {
    suspendAudioEngine();
    setInterrupted(true);
    if (!isSessionExclusive()) return;
    // Music interrupts an exclusive session and sends no end. A mixing session can run beside music,
    // and fails to activate during a phone call.
    retryTimeout.start(() => resumeSession({ isMixingForced: true }), RESUME_RETRY_INTERVAL_MS);
  }

  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') handleInterruptionStart();
    else if (isInterrupted) resumeWithRetries();
  });
  // iOS does not end every interruption that it begins.
  createAppState().subscribe((isActive) => {
    if (isActive) resumeWithRetries();
  });

  return {
    setActive(isActive) {
      if (isActive) holdAudioEngine('duty');
      else releaseAudioEngine('duty');
      resumeWithRetries();
    },
    setVoiceActive: (isVoiceActive) => configureAudioSession({ isVoiceActive }),
    onInterruption: interruptions.subscribe,
  };
}
