import { createEmitter } from '~/utils/emitter';

/** Bluetooth LE. The test calls the callbacks in `activeScan` and `connection`, which are null when closed. */
export function createFakeBle() {
  const stateChanges = createEmitter();
  let state = 'on';
  const fake = {
    isSupported: true,
    requestPermission: async () => state !== 'denied',
    hasConnectPermission: async () => state !== 'denied',
    subscribeState(listener) {
      Promise.resolve().then(() => listener(state));
      return stateChanges.subscribe(listener);
    },
    scan(callbacks) {
      fake.activeScan = callbacks;
      return () => {
        fake.activeScan = null;
      };
    },
    connect(deviceId, callbacks) {
      fake.connection = { deviceId, ...callbacks };
      return () => {
        fake.connection = null;
      };
    },
    activeScan: null,
    connection: null,
    setState(value) {
      state = value;
      stateChanges.emit(state);
    },
  };
  return fake;
}
