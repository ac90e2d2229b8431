import { createEmitter } from '~/utils/emitter';

/** An audio session that the test interrupts with `setInterrupted`. */
export function createFakeAudioSession() {
  const interruptions = createEmitter();
  const status = { isActive: false, isVoiceActive: false };
  return {
    setActive: (isActive) => void (status.isActive = isActive),
    setVoiceActive: (isVoiceActive) => void (status.isVoiceActive = isVoiceActive),
    onInterruption: interruptions.subscribe,

    status,
    setInterrupted: interruptions.emit,
  };
}
