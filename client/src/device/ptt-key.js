import { KEY_REPEAT_WINDOW_MS } from '~/realtime/ptt-input';
import { updateSettings } from '~/redux/settings-slice';
import { createTimeout } from '~/utils/timeout';

import { isOnDuty } from './is-on-duty';
import {
  getKeyMapping,
  getRefusalReason,
  isMappedKey,
  isMediaKeyMapped,
  PTT_BROADCASTS,
} from './key-mapping';

/** A rugged phone's key sends a key code and a broadcast. Only the broadcast arrives with the screen off. */
const BROADCAST_WAIT_MS = 200;

/** Feeds the mapped hardware key to the radio, and captures a new mapping. */
export function startPttKey({ adapters, store, radio }) {
  const { hardwareKeys, appState, clock } = adapters;
  const captureTimeout = createTimeout(clock);
  let capture = null;
  let heldKey = null;
  let sourcesJson = null;

  const getSettings = () => store.getState().settings;

  function releaseKey() {
    if (heldKey) radio.release('key');
    heldKey = null;
  }

  function pressKey(event) {
    const isRepeat = heldKey !== null && clock.now() - heldKey.downAtMs < KEY_REPEAT_WINDOW_MS;
    heldKey = { ...event, downAtMs: clock.now() };
    if (!isMediaKeyMapped(getSettings())) radio.press('key');
    // Holding a headset's button opens the voice assistant or shorts its microphone, so it toggles.
    else if (!isRepeat) radio.press('headset', { mode: 'toggle' });
  }

  function saveMapping(event) {
    const { onCaptured } = capture;
    stopCapture();
    store.dispatch(updateSettings(getKeyMapping(event)));
    onCaptured();
  }

  function captureKey(event) {
    const refusalReason = getRefusalReason(event);
    if (refusalReason) {
      if (event.isDown) capture.onRefused(refusalReason);
      return;
    }
    if (event.isDown && !capture.candidate?.broadcast) capture.candidate = event;
    if (!capture.candidate) return;
    // Saving only once the key is quiet keeps its repeats from transmitting. Some keys send no key-up.
    const delayMs = event.isDown ? KEY_REPEAT_WINDOW_MS : BROADCAST_WAIT_MS;
    captureTimeout.start(() => saveMapping(capture.candidate), delayMs);
  }

  function handleKeyEvent(event) {
    if (capture) return captureKey(event);
    if (!isMappedKey(event, getSettings())) return;
    if (!event.isDown) return releaseKey();
    if (!appState.isActive() && !isOnDuty(radio)) return;
    pressKey(event);
  }

  function getSources() {
    if (capture) return { mediaKeys: true, broadcasts: PTT_BROADCASTS };
    if (!isOnDuty(radio)) return { mediaKeys: false, broadcasts: [] };
    const settings = getSettings();
    return {
      mediaKeys: isMediaKeyMapped(settings),
      // Any app can send these broadcasts and so open the microphone: only the mapped one is registered.
      broadcasts: settings.pttBroadcast ? [settings.pttBroadcast] : [],
    };
  }

  function updateSources() {
    if (heldKey && !isMappedKey(heldKey, getSettings())) releaseKey();
    const sources = getSources();
    if (JSON.stringify(sources) === sourcesJson) return;
    sourcesJson = JSON.stringify(sources);
    releaseKey();
    hardwareKeys.setSources(sources);
  }

  function stopCapture() {
    capture = null;
    captureTimeout.cancel();
    updateSources();
  }

  /** Maps the next acceptable key. Until then, or until the returned function is called, no key transmits. */
  function startCapture({ onCaptured, onRefused }) {
    capture = { onCaptured, onRefused, candidate: null };
    updateSources();
    return stopCapture;
  }

  hardwareKeys.subscribe(handleKeyEvent);
  // The space bar is refused during a capture, and must not transmit either.
  radio.interceptPress((source) => capture !== null && source === 'keyboard');
  store.subscribe(updateSources);
  radio.subscribe(updateSources);
  appState.subscribe((isActive) => {
    if (!isActive && heldKey?.needsFocus) releaseKey();
  });

  return { startCapture };
}
