import { BUTTON_SERVICE_UUID } from '../fakes/native/ble-plx';
import { installPhone, startPhone } from '../helpers/start-phone';

const bleButton = { id: 'AA:01', name: 'PTT-Z01' };
const startPairedPhone = (phone) => startPhone({ phone, settings: { bleButton } });
const getStatus = (phone) => phone.runtime.device.bleButton.getStatus();

test('does not touch Bluetooth until a button is paired', async () => {
  const phone = await startPhone();

  expect(phone.blePlx.state.isCreated).toBe(false);
});

test('the scan reports devices that have a name', async () => {
  const phone = await startPhone();
  const onDevice = jest.fn();
  phone.adapters.ble.scan({ onDevice });

  phone.blePlx.advertise({
    id: 'AA:01',
    name: 'PTT-Z01',
    localName: null,
    serviceUUIDs: [BUTTON_SERVICE_UUID],
  });
  phone.blePlx.advertise({ id: 'AA:02', name: null, localName: null, serviceUUIDs: null });

  expect(onDevice.mock.calls).toEqual([[{ ...bleButton, hasButtonService: true }]]);
});

test('a non-zero value holds the floor, and zero releases it', async () => {
  const phone = await startPairedPhone();

  phone.blePlx.notify(0, 1);
  await phone.advance(200);
  expect(phone.getSentPackets()).toHaveLength(10);

  phone.blePlx.notify(0, 0);
  await phone.advance(200);
  expect(phone.countSentEvents('floor.release')).toBe(1);
});

test.each([
  ['a disconnect', (phone) => phone.blePlx.disconnect()],
  ['turning Bluetooth off', (phone) => phone.emitDeviceEvent('StateChangeEvent', 'PoweredOff')],
  ['forgetting the button', (phone) => phone.updateSettings({ bleButton: null })],
])('%s during a hold releases the floor', async (_title, endConnection) => {
  const phone = await startPairedPhone();
  phone.blePlx.notify(1);
  await phone.advance(200);

  endConnection(phone);
  await phone.advance(200);

  expect(phone.countSentEvents('floor.release')).toBe(1);
});

test('reconnects with the screen off', async () => {
  const phone = await startPhone({ settings: { bleButton, lockedScreenTalk: true } });
  phone.appState.setActive(false);
  phone.blePlx.disconnect();
  expect(getStatus(phone)).toBe('connecting');

  await phone.advance(1200);
  phone.blePlx.notify(1);
  await phone.advance(100);

  expect([getStatus(phone), phone.getTransmitPhase()]).toEqual(['connected', 'transmitting']);
});

test('disconnects off duty', async () => {
  const phone = await startPairedPhone();

  await phone.updateSettings({ onDuty: false });

  expect([getStatus(phone), phone.blePlx.state.connectedId]).toEqual(['idle', null]);
});

test('forgets a device that is not a button, and says so', async () => {
  const installedPhone = installPhone();
  installedPhone.blePlx.state.serviceUuid = '0000180d-0000-1000-8000-00805f9b34fb';

  const phone = await startPairedPhone(installedPhone);

  expect(phone.runtime.store.getState().settings.bleButton).toBeNull();
  expect(phone.getToastMessages()).toEqual(['PTT-Z01 is not a talk button that this app can use.']);
});
