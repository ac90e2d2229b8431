import { WalkieDevice } from 'walkie-device';

/** Takes audio focus and opens the route. Resolves to false during a phone call. */
export function acquireAudioDevice() {
  return WalkieDevice.acquireAudio();
}

/** Returns focus and route to other apps. */
export function releaseAudioDevice() {
  return WalkieDevice.releaseAudio();
}
