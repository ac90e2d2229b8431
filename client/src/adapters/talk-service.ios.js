import { holdRecorder, releaseRecorder } from './phone-audio/recorder';

/**
 * The audio session keeps an iPhone listening in the background, but capture cannot start there.
 * With the user's consent, this keeps the recorder open and discards its samples.
 */
export function createTalkService() {
  let isRecorderHeld = false;

  async function setRecorderHeld(isHeld) {
    // Holding again during a phone call would fail and close the recorder until the next foreground.
    if (isHeld === isRecorderHeld) return;
    await (isHeld ? holdRecorder('lockedScreen') : releaseRecorder('lockedScreen'));
    isRecorderHeld = isHeld;
  }

  return {
    isSupported: true,
    needsOpenMicrophone: true,
    hasBatteryOptimization: false,
    update: ({ usesMicrophone, keepsMicrophoneOpen }) =>
      setRecorderHeld(usesMicrophone && keepsMicrophoneOpen),
    stop: () => setRecorderHeld(false),
  };
}
