import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
} from 'expo-notifications';

const convertToDevice = ({ data, type }) => ({ token: data, platform: type });
const getPushData = (notification) => notification.request.content.data ?? {};

/** Returns the phone's APNs or FCM registration, and the taps on remote notifications. */
export function createPush() {
  return {
    isSupported: true,
    /** Resolves to `{token, platform}`. It rejects on an Android build without `google-services.json`. */
    getDevice: async () => convertToDevice(await getDevicePushTokenAsync()),
    onDeviceChange(listener) {
      const subscription = addPushTokenListener((token) => listener(convertToDevice(token)));
      return () => subscription.remove();
    },
    /** Calls `listener` with the `data` of each push that arrives while the app is in the foreground. */
    onReceive(listener) {
      const subscription = addNotificationReceivedListener((notification) =>
        listener(getPushData(notification)),
      );
      return () => subscription.remove();
    },
    /** Calls `listener` with the `data` of each tapped push, starting with the one that launched the app. */
    onPress(listener) {
      function handleResponse({ notification }) {
        clearLastNotificationResponse();
        listener(getPushData(notification));
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
