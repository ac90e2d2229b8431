import { requireNativeModule } from 'expo-modules-core';
import { Platform } from 'react-native';

import { createPush } from '~/adapters/push';

const DATA = { type: 'direct.missed', orgId: 'org_harbour' };

const tokenModule = requireNativeModule('ExpoPushTokenManager');
const emitterModule = requireNativeModule('ExpoNotificationsEmitter');

function setLaunchContent(content) {
  let response = content && { notification: { request: { content } } };
  emitterModule.getLastNotificationResponse = () => response;
  emitterModule.clearLastNotificationResponse = () => void (response = null);
}

function collectPresses() {
  const presses = [];
  createPush().onPress((data) => presses.push(data));
  return presses;
}

test("returns the platform's own token", async () => {
  tokenModule.getDevicePushTokenAsync = async () => 'native-token';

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
