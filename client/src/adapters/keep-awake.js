import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'screen';

/** Keeps the display on. A browser refuses in power-saving mode, and the display then sleeps as usual. */
export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(TAG).catch(() => {}),
    deactivate: () => deactivateKeepAwake(TAG).catch(() => {}),
  };
}
