import { AudioManager } from 'react-native-audio-api';

import { createEmitter } from '~/utils/emitter';
import { createTimeout } from '~/utils/timeout';

import { createAppState } from './app-state';
import { createClock } from './clock';
import { configureAudioSession } from './phone-audio/device';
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

  async function resumeSession() {
    const isRunning = await resumeAudioEngine();
    if (isRunning) retryTimeout.cancel();
    else retryTimeout.start(resumeSession, RESUME_RETRY_INTERVAL_MS);
    setInterrupted(!isRunning);
  }

  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'ended') {
      resumeSession();
      return;
    }
    suspendAudioEngine();
    setInterrupted(true);
  });
  // iOS does not end every interruption that it begins.
  createAppState().subscribe((isActive) => {
    if (isActive && isInterrupted) resumeSession();
  });

  return {
    setActive(isActive) {
      if (isActive) holdAudioEngine('duty');
      else releaseAudioEngine('duty');
      resumeSession();
    },
    setVoiceActive: (isVoiceActive) => configureAudioSession({ isVoiceActive }),
    onInterruption: interruptions.subscribe,
  };
}
