import { Platform } from 'react-native';

const DATA = { type: 'direct.missed', orgId: 'org_harbour' };

let launchResponse = null;

const NATIVE_METHODS = {
  ExpoPushTokenManager: { getDevicePushTokenAsync: async () => 'native-token' },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => launchResponse,
    clearLastNotificationResponse: () => void (launchResponse = null),
  },
};

// Only the native halves are replaced, so the library's own JavaScript runs.
const core = require('expo-modules-core');
jest
  .spyOn(core, 'requireNativeModule')
  .mockImplementation((name) =>
    name === 'ExpoGo'
      ? null
      : Object.assign(new core.NativeModule(), { removeListeners() {} }, NATIVE_METHODS[name]),
  );
const { createPush } = require('~/adapters/push');

function setLaunchContent(content) {
  launchResponse = { notification: { request: { content } } };
}

function collectPresses() {
  const presses = [];
  createPush().onPress((data) => presses.push(data));
  return presses;
}

test("returns the platform's own token", async () => {
  expect(await createPush().getDevice()).toEqual({ token: 'native-token', platform: Platform.OS });
});

test('reports the push that launched the app once', () => {
  setLaunchContent({ data: DATA });

  expect([collectPresses(), collectPresses()]).toEqual([[DATA], []]);
});

test('reports empty data for a push that carries none', () => {
  setLaunchContent({ data: null });

  expect(collectPresses()).toEqual([{}]);
});
