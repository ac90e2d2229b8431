import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import notifee from 'react-native-notify-kit';

import { createLocation } from '~/adapters/location';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: async () => -1 }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/src/Location.types').LocationActivityType,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const GRANTED = { granted: true, status: 'granted' };
const NOTIFICATION = { title: 'Title', body: 'Body' };
const DENIED = { granted: false, status: 'denied' };

async function getStartOptions(appState) {
  AppState.currentState = appState;
  await createLocation().startUpdates({ intervalMs: 15_000, notification: NOTIFICATION });
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

test.each([
  ['servicesOff', false, DENIED, DENIED],
  ['denied', true, DENIED, DENIED],
  ['approximate', true, { ...GRANTED, ios: { accuracy: 'reduced' } }, GRANTED],
  ['approximate', true, { ...GRANTED, android: { accuracy: 'coarse' } }, GRANTED],
  ['whileInUse', true, GRANTED, DENIED],
  ['granted', true, GRANTED, GRANTED],
])('reports the access %s', async (expected, hasServices, foreground, background) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);

  expect(await createLocation().getAccess()).toBe(expected);
});

test('updates continue while the phone is parked', async () => {
  expect(await getStartOptions('active')).toMatchObject({
    timeInterval: 15_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

test('Android gets the foreground service that exempts it from Doze', async () => {
  const expected = { android: { notificationTitle: 'Title', notificationBody: 'Body' } }[Platform.OS];

  expect((await getStartOptions('active')).foregroundService).toEqual(expected);
});

test('a restart in the background does not ask for the service, which Android would refuse', async () => {
  expect(await getStartOptions('background')).not.toHaveProperty('foregroundService');
});

describe('the notification for updates without the foreground service', () => {
  beforeEach(() => jest.clearAllMocks());

  test('is shown on Android only', async () => {
    await createLocation().showNotification(NOTIFICATION);

    const expected = { android: [[{ ...NOTIFICATION, android: { ongoing: true } }]], ios: [] }[Platform.OS];
    expect(notifee.displayNotification.mock.calls).toMatchObject(expected);
  });

  test("is not shown beside the service's own", async () => {
    const location = createLocation();
    AppState.currentState = 'active';
    await location.startUpdates({ intervalMs: 15_000, notification: NOTIFICATION });

    await location.showNotification(NOTIFICATION);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('is removed when updates stop', async () => {
    await createLocation().stopUpdates();

    expect(notifee.cancelNotification).toHaveBeenCalledWith('location-sharing');
  });
});

test('the task passes locations on and ignores errors', async () => {
  const handleLocations = jest.fn();
  createLocation().setHandler(handleLocations);
  const runTask = TaskManager.defineTask.mock.lastCall[1];

  await runTask({ data: null, error: { code: 0 } });
  await runTask({ data: { locations: ['location'] }, error: null });

  expect(handleLocations.mock.calls).toEqual([[['location']]]);
});

test('an unknown battery level is null', async () => {
  expect(await createLocation().getBatteryLevel()).toBeNull();
});
