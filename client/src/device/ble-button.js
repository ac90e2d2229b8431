import { getReconnectDelayMs } from '~/realtime/reconnect-delay';
import { updateSettings } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';
import { createEmitter } from '~/utils/emitter';
import { createTimeout } from '~/utils/timeout';

import { isOnDuty } from './is-on-duty';

/**
 * Keeps the paired Bluetooth button connected while on duty, and feeds it to the radio.
 * The status is 'idle', 'connecting', 'connected', or the Bluetooth state 'off', 'denied' or 'unsupported'.
 */
export function startBleButton({ adapters, store, radio, i18n }) {
  const { ble, clock } = adapters;
  const retryTimeout = createTimeout(clock);
  const statusChanges = createEmitter();
  let status = 'idle';
  let deviceId = null;
  let unsubscribeState = null;
  let closeConnection = null;
  let attemptIndex = 0;
  let isDown = false;

  function setStatus(nextStatus) {
    status = nextStatus;
    statusChanges.emit();
  }

  function handleButton(nextIsDown) {
    if (nextIsDown === isDown) return;
    isDown = nextIsDown;
    if (isDown) radio.press('ble');
    else radio.release('ble');
  }

  function disconnect() {
    retryTimeout.cancel();
    closeConnection?.();
    closeConnection = null;
    handleButton(false);
  }

  function handleConnected() {
    attemptIndex = 0;
    setStatus('connected');
  }

  function handleClosed(reason) {
    disconnect();
    if (reason === 'notAButton') {
      const { name } = store.getState().settings.bleButton;
      store.dispatch(updateSettings({ bleButton: null }));
      store.dispatch(showToast({ message: i18n.t('device.ble.notAButton', { name }), tone: 'error' }));
      return;
    }
    setStatus('connecting');
    retryTimeout.start(connect, getReconnectDelayMs(attemptIndex++, Math.random()));
  }

  function connect() {
    setStatus('connecting');
    closeConnection = ble.connect(deviceId, {
      onConnected: handleConnected,
      onButton: handleButton,
      onClosed: handleClosed,
    });
  }

  function handleBluetoothState(state) {
    disconnect();
    attemptIndex = 0;
    if (state === 'on') connect();
    else setStatus(state === 'unknown' ? 'connecting' : state);
  }

  function updateDevice() {
    const nextDeviceId = (isOnDuty(radio) && store.getState().settings.bleButton?.id) || null;
    if (nextDeviceId === deviceId) return;
    deviceId = nextDeviceId;
    unsubscribeState?.();
    disconnect();
    setStatus(deviceId ? 'connecting' : 'idle');
    unsubscribeState = deviceId ? ble.subscribeState(handleBluetoothState) : null;
  }

  store.subscribe(updateDevice);
  radio.subscribe(updateDevice);

  return { getStatus: () => status, subscribe: statusChanges.subscribe };
}
