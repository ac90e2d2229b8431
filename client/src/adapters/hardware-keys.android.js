import KeyEvent from 'react-native-keyevent';
import { WalkieDevice } from 'walkie-device';

import { createEmitter } from '~/utils/emitter';

import { createAppState } from './app-state';

const KEY_ACTION_DOWN = 0;

/** An action without `isDown` carries its direction in EXTRA_KEY_EVENT. */
const BROADCASTS_BY_ACTION = {
  'com.sonim.intent.action.PTT_KEY_DOWN': { broadcast: 'sonim', isDown: true },
  'com.sonim.intent.action.PTT_KEY_UP': { broadcast: 'sonim', isDown: false },
  'android.intent.action.PTT.down': { broadcast: 'generic', isDown: true },
  'android.intent.action.PTT.up': { broadcast: 'generic', isDown: false },
  'com.kyocera.intent.action.PTT_BUTTON': { broadcast: 'kyocera' },
};

/** Merges the activity's keys, the MediaSession's buttons and rugged phones' broadcasts into one stream. */
export function createHardwareKeys() {
  const keyEvents = createEmitter();
  let areMediaKeysEnabled = false;

  KeyEvent.onKeyDownListener(({ keyCode }) => keyEvents.emit({ keyCode, isDown: true, needsFocus: true }));
  KeyEvent.onKeyUpListener(({ keyCode }) => keyEvents.emit({ keyCode, isDown: false, needsFocus: true }));
  WalkieDevice.addListener('onMediaKey', keyEvents.emit);
  WalkieDevice.addListener('onBroadcast', ({ action, keyAction }) => {
    const { broadcast, isDown = keyAction === KEY_ACTION_DOWN } = BROADCASTS_BY_ACTION[action];
    keyEvents.emit({ broadcast, isDown });
  });
  // Android gives the buttons to the app that played last. Enabling them again takes them from a music player.
  createAppState().subscribe((isActive) => {
    if (isActive && areMediaKeysEnabled) WalkieDevice.setMediaKeysEnabled(true);
  });

  return {
    kind: 'android',
    subscribe: keyEvents.subscribe,
    setSources({ mediaKeys, broadcasts }) {
      areMediaKeysEnabled = mediaKeys;
      WalkieDevice.setMediaKeysEnabled(mediaKeys);
      WalkieDevice.setBroadcastActions(
        Object.keys(BROADCASTS_BY_ACTION).filter((action) =>
          broadcasts.includes(BROADCASTS_BY_ACTION[action].broadcast),
        ),
      );
    },
  };
}
