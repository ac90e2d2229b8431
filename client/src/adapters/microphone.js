import { AudioManager } from 'react-native-audio-api';

import { createAppState } from './app-state';
import { createClock } from './clock';
import { holdRecorder, releaseRecorder } from './phone-audio/recorder';

/** Covers the input latency and one partly filled buffer, so that the last word is delivered. */
const CAPTURE_TAIL_MS = 80;

/** Returns the phone's microphone. */
export function createMicrophone() {
  const appState = createAppState();
  const clock = createClock();
  let wasRequestDenied = false;

  async function getPermission() {
    const permission = (await AudioManager.checkRecordingPermissions()).toLowerCase();
    // Android reports "Don't ask again" as undetermined.
    return permission === 'undetermined' && wasRequestDenied ? 'denied' : permission;
  }

  return {
    getPermission,
    async requestPermission() {
      // A hardware key can ask with the screen off, and on Android the library crashes without an activity.
      if (!appState.isActive()) return getPermission();
      const permission = (await AudioManager.requestRecordingPermissions()).toLowerCase();
      wasRequestDenied = permission === 'denied';
      return permission;
    },
    // The permission changes only in the system settings, and the radio reads it again on return.
    onPermissionChange: () => () => {},
    canSelectDevice: false,
    start: (onSamples) => holdRecorder('microphone', onSamples),
    async stop() {
      await new Promise((resolve) => clock.setTimeout(resolve, CAPTURE_TAIL_MS));
      await releaseRecorder('microphone');
    },
  };
}
