import { WalkieDevice } from 'walkie-device';

import { configureAudioSession } from './phone-audio/device';

/** Reports a headset's play/pause button, the only key that iOS gives to an app in the background. */
export function createHardwareKeys() {
  return {
    kind: 'ios',
    subscribe(listener) {
      const subscription = WalkieDevice.addListener('onMediaKey', listener);
      return () => subscription.remove();
    },
    setSources({ mediaKeys }) {
      configureAudioSession({ needsMediaKeys: mediaKeys });
      WalkieDevice.setMediaKeysEnabled(mediaKeys);
    },
  };
}
