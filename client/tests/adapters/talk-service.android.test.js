import { buildPacket } from '../fakes/codec';
import { buildChannel, buildMember, ORG_ID } from '../helpers/fixtures';
import { installPhone, startPhone } from '../helpers/start-phone';

const MEDIA_PLAYBACK = 2;
const CONNECTED_DEVICE = 16;
const MICROPHONE = 128;
const ACTION_PRESS = 2;

const getNotification = (phone) => phone.notifyKit.state.displayed.get('talk-service');
const getServiceTypes = (phone) => getNotification(phone).android.foregroundServiceTypes;

test('runs a foreground service with a wake lock while on duty', async () => {
  const phone = await startPhone();

  expect(getNotification(phone).android.asForegroundService).toBe(true);
  expect(phone.device.state.isWakeLockHeld).toBe(true);
});

test('shows the channel and the speaker, with their names as plain text', async () => {
  const phone = await startPhone();
  phone.runtime.queryClient.setQueryData(['channels', ORG_ID], [buildChannel({ name: 'Yard & <b>Dock' })]);
  phone.runtime.queryClient.setQueryData(['members', ORG_ID], [buildMember()]);

  await phone.receiveSpeech(100, buildPacket());

  expect(getNotification(phone)).toMatchObject({
    title: 'Yard &amp; &lt;b>Dock',
    body: 'Luis Bravo is talking',
  });
});

test('keeps running without a connection, and reconnects with JavaScript timers frozen', async () => {
  const phone = await startPhone();
  phone.appState.setActive(false);

  phone.adapters.socket.current.drop();
  await phone.advance(1200);

  expect(getNotification(phone).body).toBe('No connection');
  expect(phone.adapters.socket.openCount).toBe(2);
});

test('"Off duty" in the notification ends the service', async () => {
  const phone = await startPhone();
  const notification = getNotification(phone);
  const [{ title, pressAction }] = notification.android.actions;

  phone.emitDeviceEvent('app.notifee.notification-event', {
    type: ACTION_PRESS,
    detail: { notification, pressAction },
  });
  await phone.advance(0);

  expect(title).toBe('Off duty');
  expect(phone.runtime.store.getState().settings.onDuty).toBe(false);
  expect([getNotification(phone), phone.device.state.isWakeLockHeld]).toEqual([undefined, false]);
});

test('signing out ends the service', async () => {
  const phone = await startPhone();

  await phone.runtime.session.signOut();
  await phone.advance(0);

  expect(getNotification(phone)).toBeUndefined();
});

test('adds the microphone type only once its permission is granted', async () => {
  const installedPhone = installPhone();
  installedPhone.audio.state.permission = 'Undetermined';
  const phone = await startPhone({ phone: installedPhone });
  expect(getServiceTypes(phone)).toEqual([MEDIA_PLAYBACK]);

  phone.audio.state.permission = 'Granted';
  await phone.runtime.radio.requestMicrophonePermission();
  await phone.advance(0);

  expect(getServiceTypes(phone)).toEqual([MEDIA_PLAYBACK, MICROPHONE]);
});

test('adds the connected-device type for a paired button', async () => {
  const phone = await startPhone({ settings: { bleButton: { id: 'AA:01', name: 'PTT-Z01' } } });

  expect(getServiceTypes(phone)).toContain(CONNECTED_DEVICE);
});

test('waits for the foreground before it starts', async () => {
  const installedPhone = installPhone();
  installedPhone.appState.setActive(false);
  const phone = await startPhone({ phone: installedPhone });
  expect(getNotification(phone)).toBeUndefined();

  phone.appState.setActive(true);
  await phone.advance(0);

  expect(getNotification(phone)).toBeDefined();
});

test('asks for the notification permission once', async () => {
  const phone = await startPhone();

  await phone.updateSettings({ onDuty: false });
  await phone.updateSettings({ onDuty: true });

  expect(phone.notifyKit.turboModule.requestPermission).toHaveBeenCalledTimes(1);
});

test('runs no audio while the channel is quiet', async () => {
  const phone = await startPhone();

  await phone.advance(1000);

  expect(phone.audio.state).toMatchObject({ isRunning: false, isRecording: false });
});
