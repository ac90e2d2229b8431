import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType as ServiceType,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';
import { WalkieDevice } from 'walkie-device';

import { formatNotificationText, NOTIFICATION_ICON } from './notifications';

const SERVICE_ID = 'talk-service';

/** Returns Android's foreground service, which keeps the process and the CPU running with the screen off. */
export function createTalkService() {
  let endHeadlessTask = null;
  let channelCreated = null;

  // The headless task keeps JavaScript alive after the activity is destroyed.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endHeadlessTask = resolve;
      }),
  );

  return {
    isSupported: true,
    needsOpenMicrophone: false,
    hasBatteryOptimization: true,
    async update({ topic, kindName, title, body, action, usesMicrophone, usesBluetooth }) {
      channelCreated ??= notifee.createChannel({
        id: SERVICE_ID,
        name: kindName,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      await channelCreated;
      await WalkieDevice.setWakeLockHeld(true);
      await notifee.displayNotification({
        id: SERVICE_ID,
        title: formatNotificationText(title),
        body: formatNotificationText(body),
        data: { topic },
        android: {
          channelId: SERVICE_ID,
          asForegroundService: true,
          // Android 14 throws for a type whose runtime permission is missing.
          foregroundServiceTypes: [
            ServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
            ...(usesMicrophone ? [ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE] : []),
            ...(usesBluetooth ? [ServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE] : []),
          ],
          category: AndroidCategory.SERVICE,
          visibility: AndroidVisibility.PUBLIC,
          smallIcon: NOTIFICATION_ICON,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          actions: [{ title: action.label, pressAction: { id: action.id } }],
        },
      });
    },
    async stop() {
      await notifee.stopForegroundService();
      endHeadlessTask?.();
      await WalkieDevice.setWakeLockHeld(false);
    },
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
