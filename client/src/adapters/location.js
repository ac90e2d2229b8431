import * as Battery from 'expo-battery';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';

import { NOTIFICATION_ICON } from './notifications';

const TASK_NAME = 'share-location';
const NOTIFICATION_ID = 'location-sharing';

/**
 * @typedef {'granted' | 'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'whileInUse'} LocationAccess
 */

/** @returns {Promise<LocationAccess>} */
async function getAccess() {
  // iOS reports every app as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse')
    return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'whileInUse';
}

/**
 * Returns the phone's location source. It must be created and given its handler while the bundle loads: the
 * OS can launch the app for the task alone, and expo-task-manager unregisters a task that is not defined.
 */
export function createLocation() {
  let hasStartedService = false;

  return {
    getAccess,

    async requestAccess() {
      const foreground = await Location.requestForegroundPermissionsAsync();
      if (foreground.granted) await Location.requestBackgroundPermissionsAsync();
    },

    /** Opens the system page that resolves `access`. */
    openSettings(access) {
      return access === 'servicesOff' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings();
    },

    /** The OS keeps a background launch alive until the promise of `handleLocations` settles. */
    setHandler(handleLocations) {
      // An error is transient (no signal) or a revoked permission; the sharing watchdog detects both.
      TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
        if (!error) await handleLocations(data.locations);
      });
    },

    /** Starts updates, or restarts them when they are running. */
    async startUpdates({ intervalMs, notification }) {
      // Android rejects `foregroundService` in the background. Without the option, a restart there renews the
      // location request and leaves the running service alone.
      const canStartService = Platform.OS === 'android' && AppState.currentState === 'active';
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.Highest,
        timeInterval: intervalMs,
        // A parked member keeps reporting: no distance filter, and no automatic pause on iOS.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        activityType: Location.ActivityType.OtherNavigation,
        showsBackgroundLocationIndicator: true,
        // iOS ignores `timeInterval` and would wake JavaScript every second in the background.
        ...(Platform.OS === 'ios' && { deferredUpdatesInterval: intervalMs }),
        ...(canStartService && {
          foregroundService: { notificationTitle: notification.title, notificationBody: notification.body },
        }),
      });
      if (!canStartService) return;
      hasStartedService = true;
      await notifee.cancelNotification(NOTIFICATION_ID);
    },

    /**
     * Shows `notification` for updates that run without Android's foreground service, as they do when the OS
     * restores the task after a reboot. iOS shows its own indicator.
     */
    async showNotification({ title, body }) {
      if (Platform.OS !== 'android' || hasStartedService) return;
      const channel = { id: NOTIFICATION_ID, name: title, importance: AndroidImportance.LOW };
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        title,
        body,
        android: {
          channelId: await notifee.createChannel(channel),
          smallIcon: NOTIFICATION_ICON,
          ongoing: true,
          autoCancel: false,
        },
      });
    },

    async stopUpdates() {
      hasStartedService = false;
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
      await notifee.cancelNotification(NOTIFICATION_ID);
    },

    /** Returns the OS's cached location or null, without turning a receiver on. Needs the permission. */
    getLastKnownLocation: () => Location.getLastKnownPositionAsync(),

    /** Returns a new location. Needs the permission. */
    getCurrentLocation: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),

    /** Returns 0 to 1, or null when unknown. */
    async getBatteryLevel() {
      const level = await Battery.getBatteryLevelAsync();
      return level < 0 ? null : level;
    },
  };
}
