export const BUTTON_SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';

/** The native half of react-native-ble-plx 3.5.1, with one peripheral. */
export function createFakeBlePlx(emit) {
  const state = { isCreated: false, isScanning: false, connectedId: null, serviceUuid: BUTTON_SERVICE_UUID };
  let monitorTransactionId = null;

  const nativeModule = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient: () => void (state.isCreated = true),
    state: async () => 'PoweredOn',
    startDeviceScan: async () => void (state.isScanning = true),
    stopDeviceScan: async () => void (state.isScanning = false),
    isDeviceConnected: async (id) => id === state.connectedId,
    connectToDevice: async (id) => ({ id: (state.connectedId = id) }),
    async cancelDeviceConnection(id) {
      if (state.connectedId !== id) throw new Error(JSON.stringify({ errorCode: 205 }));
      state.connectedId = null;
      return { id };
    },
    discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
    servicesForDevice: async () => [{ uuid: state.serviceUuid }],
    monitorCharacteristicForDevice(_id, _serviceUuid, _characteristicUuid, transactionId) {
      monitorTransactionId = transactionId;
      return new Promise(() => {});
    },
    cancelTransaction: async () => void (monitorTransactionId = null),
  };

  return {
    nativeModule,
    state,
    advertise: (device) => emit('ScanEvent', [null, device]),
    notify: (...bytes) =>
      emit('ReadEvent', [null, { value: btoa(String.fromCharCode(...bytes)) }, monitorTransactionId]),
    disconnect() {
      const id = state.connectedId;
      state.connectedId = null;
      emit('DisconnectionEvent', [null, { id }]);
    },
  };
}
