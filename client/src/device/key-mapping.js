/**
 * @typedef {object} KeyEvent What the `hardwareKeys` adapter reports. It has `keyCode` or `broadcast`.
 * @property {boolean} isDown
 * @property {number} [keyCode] Android's key code on phones, `KeyboardEvent.keyCode` in browsers.
 * @property {string} [keyName] `KeyboardEvent.code`, in browsers.
 * @property {string} [broadcast] One of `PTT_BROADCASTS`.
 * @property {boolean} [needsFocus] True when the key-up is lost if the app leaves the foreground.
 */

export const PTT_BROADCASTS = ['sonim', 'generic', 'kyocera'];
export const NO_KEY_MAPPING = { pttKeyCode: null, pttKeyName: null, pttBroadcast: null };

const PLAY_PAUSE_KEY_CODE = 85;
/** HEADSETHOOK, PLAY_PAUSE, PLAY and PAUSE: one headset button sends any of them, by playback state. */
const HEADSET_KEY_CODES = [79, PLAY_PAUSE_KEY_CODE, 126, 127];
/** STOP, NEXT, PREVIOUS, REWIND and FAST_FORWARD. */
const OTHER_MEDIA_KEY_CODES = [86, 87, 88, 89, 90];
const VOLUME_KEY_CODES = [24, 25, 164];
/** HOME, BACK, POWER, MENU and APP_SWITCH, and the code that Android gives to any key it does not know. */
const SYSTEM_KEY_CODES = [0, 3, 4, 26, 82, 187];
const NAVIGATION_KEY_NAMES = ['Tab', 'Enter', 'NumpadEnter', 'Escape', 'MetaLeft', 'MetaRight', 'ShiftLeft'];

/** Returns the settings that map the key of `event`. */
export function getKeyMapping({ keyCode, keyName, broadcast }) {
  if (broadcast) return { ...NO_KEY_MAPPING, pttBroadcast: broadcast };
  if (keyName !== undefined) return { ...NO_KEY_MAPPING, pttKeyCode: keyCode, pttKeyName: keyName };
  return {
    ...NO_KEY_MAPPING,
    pttKeyCode: HEADSET_KEY_CODES.includes(keyCode) ? PLAY_PAUSE_KEY_CODE : keyCode,
  };
}

/** Returns whether `event` comes from the key that `settings` map. */
export function isMappedKey(event, settings) {
  const { pttKeyCode, pttBroadcast } = getKeyMapping(event);
  return pttBroadcast ? pttBroadcast === settings.pttBroadcast : pttKeyCode === settings.pttKeyCode;
}

/** @returns {'broadcast' | 'keyboard' | 'headset' | 'media' | 'key' | null} */
export function getKeyKind({ pttKeyCode, pttKeyName, pttBroadcast }) {
  if (pttBroadcast) return 'broadcast';
  if (pttKeyCode === null) return null;
  if (pttKeyName !== null) return 'keyboard';
  if (pttKeyCode === PLAY_PAUSE_KEY_CODE) return 'headset';
  return OTHER_MEDIA_KEY_CODES.includes(pttKeyCode) ? 'media' : 'key';
}

/** Returns whether `settings` map a key that arrives through the media session. */
export function isMediaKeyMapped(settings) {
  return ['headset', 'media'].includes(getKeyKind(settings));
}

/** @returns {'volume' | 'system' | 'space' | null} Why the key of `event` cannot be mapped. */
export function getRefusalReason({ keyCode, keyName }) {
  if (keyName === undefined) {
    if (VOLUME_KEY_CODES.includes(keyCode)) return 'volume';
    return SYSTEM_KEY_CODES.includes(keyCode) ? 'system' : null;
  }
  if (keyName.includes('Volume')) return 'volume';
  if (keyName === 'Space') return 'space';
  return NAVIGATION_KEY_NAMES.includes(keyName) ? 'system' : null;
}
