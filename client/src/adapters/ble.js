import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

const BUTTON_SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';
const BUTTON_CHARACTERISTIC_UUID = '0000ffe1-0000-1000-8000-00805f9b34fb';
const ANDROID_12_API_LEVEL = 31;

const STATE_NAMES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const isNonZero = (base64Value) => [...atob(base64Value ?? '')].some((byte) => byte !== '\0');

async function requestPermission() {
  // iOS asks when the manager is created, and reports a refusal as the state 'denied'.
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

async function hasConnectPermission() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return true;
  return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

/** Returns access to Bluetooth LE push-to-talk buttons, which notify on service FFE0, characteristic FFE1. */
export function createBle() {
  let manager = null;
  // Creating the manager raises iOS's permission prompt, so it waits for the first use.
  const getManager = () => (manager ??= new BleManager());

  function scan({ onDevice, onError }) {
    const handleError = ({ errorCode }) =>
      onError(errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'scanFailed');
    // Some buttons do not advertise their service, so the scan has no filter.
    getManager()
      .startDeviceScan(null, null, (error, device) => {
        if (error) return handleError(error);
        const name = device.localName ?? device.name;
        const hasButtonService = device.serviceUUIDs?.includes(BUTTON_SERVICE_UUID) ?? false;
        if (name) onDevice({ id: device.id, name, hasButtonService });
      })
      .catch(handleError);
    return () => getManager().stopDeviceScan().catch(handleError);
  }

  function connect(deviceId, { onConnected, onButton, onClosed }) {
    const subscriptions = [];
    let isClosed = false;

    function close() {
      if (isClosed) return;
      isClosed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      // This also ends a pending attempt. It rejects when the device is already disconnected.
      getManager()
        .cancelDeviceConnection(deviceId)
        .catch(() => {});
    }

    function reportFailure(reason) {
      if (isClosed) return;
      close();
      onClosed(reason);
    }

    async function openConnection() {
      const device = await getManager().connectToDevice(deviceId);
      const { serviceUUIDs } = await device.discoverAllServicesAndCharacteristics();
      if (isClosed) return;
      if (!serviceUUIDs.includes(BUTTON_SERVICE_UUID)) return reportFailure('notAButton');
      subscriptions.push(
        device.onDisconnected(() => reportFailure('disconnected')),
        device.monitorCharacteristicForService(
          BUTTON_SERVICE_UUID,
          BUTTON_CHARACTERISTIC_UUID,
          (error, update) => (error ? reportFailure('disconnected') : onButton(isNonZero(update.value))),
        ),
      );
      onConnected();
    }

    openConnection().catch(() => reportFailure('disconnected'));
    return close;
  }

  return {
    isSupported: true,
    requestPermission,
    hasConnectPermission,
    subscribeState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(STATE_NAMES[state] ?? 'unknown'),
        true,
      );
      return () => subscription.remove();
    },
    scan,
    connect,
  };
}
