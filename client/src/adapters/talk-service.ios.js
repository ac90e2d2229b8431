import { holdRecorder, releaseRecorder } from './phone-audio/recorder';

/**
 * The audio session keeps an iPhone listening in the background, but capture cannot start there.
 * With the user's consent, this keeps the recorder open and discards its samples.
 */
export function createTalkService() {
  const stop = () => releaseRecorder('lockedScreen');
  return {
    isSupported: true,
    needsOpenMicrophone: true,
    hasBatteryOptimization: false,
    update: ({ usesMicrophone, keepsMicrophoneOpen }) =>
      usesMicrophone && keepsMicrophoneOpen ? holdRecorder('lockedScreen') : stop(),
    stop,
  };
}
