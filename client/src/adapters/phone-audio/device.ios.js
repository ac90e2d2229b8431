import { AudioManager } from 'react-native-audio-api';

export const CAN_START_CAPTURE_IN_BACKGROUND = false;

const configuration = {
  usesEarpiece: false,
  isVoiceActive: false,
  needsMediaKeys: false,
  isMixingForced: false,
};

/** iOS sends headset buttons only to an app whose session does not mix with others. */
export function isSessionExclusive() {
  return configuration.needsMediaKeys && !configuration.isMixingForced;
}

function getMixingOptions() {
  if (isSessionExclusive()) return [];
  return configuration.isVoiceActive ? ['mixWithOthers', 'duckOthers'] : ['mixWithOthers'];
}

/** Merges `patch` into the session's configuration and applies the result. */
export function configureAudioSession(patch) {
  Object.assign(configuration, patch);
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    // The library never enables voice processing, and without it `voiceChat` lowers the playback level.
    iosMode: 'default',
    iosOptions: [
      'allowBluetoothHFP',
      ...(configuration.usesEarpiece ? [] : ['defaultToSpeaker']),
      ...getMixingOptions(),
    ],
    iosAllowHaptics: true,
  });
}

/** Activates the audio session. Rejects during a phone call. */
export async function acquireAudioDevice() {
  configureAudioSession({});
  await AudioManager.setAudioSessionActivity(true);
  return true;
}

/** Deactivates the audio session, which lets other apps resume. */
export function releaseAudioDevice() {
  return AudioManager.setAudioSessionActivity(false);
}
