import { createEmitter } from '~/utils/emitter';

/** A push registration whose token the test replaces. `launchData` is the push that launched the app. */
export function createFakePush({ launchData } = {}) {
  const deviceChanges = createEmitter();
  const presses = createEmitter();
  const arrivals = createEmitter();
  let device = { token: 'device-token', platform: 'ios' };
  return {
    isSupported: true,
    getDevice: async () => device,
    onDeviceChange: deviceChanges.subscribe,
    onPress(listener) {
      if (launchData) listener(launchData);
      return presses.subscribe(listener);
    },
    onReceive: arrivals.subscribe,
    receive: arrivals.emit,
    press: presses.emit,
    replaceToken(token) {
      device = { ...device, token };
      deviceChanges.emit(device);
    },
  };
}
