import { WalkieDevice } from 'walkie-device';

import { createEmitter } from '~/utils/emitter';

import {
  holdAudioEngine,
  releaseAudioEngine,
  resumeAudioEngine,
  suspendAudioEngine,
} from './phone-audio/engine';

/** Returns Android's audio session. Focus and route are held only while the radio makes a sound. */
export function createAudioSession() {
  const interruptions = createEmitter();

  WalkieDevice.addListener('onPhoneCall', ({ isActive }) => {
    if (isActive) suspendAudioEngine();
    else resumeAudioEngine();
    interruptions.emit(isActive);
  });

  return {
    // The talk service, not the audio session, keeps the process running on Android.
    setActive() {},
    setVoiceActive(isVoiceActive) {
      if (isVoiceActive) holdAudioEngine('voice');
      else releaseAudioEngine('voice');
    },
    onInterruption: interruptions.subscribe,
  };
}
