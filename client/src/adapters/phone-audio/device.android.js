import { WalkieDevice } from 'walkie-device';

/** The talk service's `microphone` type allows it. */
export const CAN_START_CAPTURE_IN_BACKGROUND = true;

/** Takes audio focus and opens the route. Resolves to false during a phone call. */
export function acquireAudioDevice() {
  return WalkieDevice.acquireAudio();
}

/** Returns focus and route to other apps. */
export function releaseAudioDevice() {
  return WalkieDevice.releaseAudio();
}
