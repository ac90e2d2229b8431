import { installPhone } from '../helpers/start-phone';

const PRESS = 1;
const ACTION_PRESS = 2;
const CALL = {
  id: 'call-1',
  topic: 'direct',
  kind: 'call',
  title: 'Luis Bravo',
  data: { sessionId: 'ds_1', isAdminCall: true },
  actions: [{ id: 'accept', label: 'Accept', opensApp: true }],
};

function createNotifications() {
  const notifications = require('~/adapters/notifications').createNotifications();
  notifications.setKindNames({ call: 'Calls', alarm: 'Alarms', notice: 'Notices' });
  return notifications;
}

async function showCall() {
  const phone = installPhone();
  const notifications = createNotifications();
  await notifications.show(CALL);
  return { phone, notifications, notification: phone.notifyKit.state.displayed.get(CALL.id) };
}

const emitEvent = (phone, type, detail) =>
  phone.emitDeviceEvent('app.notifee.notification-event', { type, detail });

test('registers the channel or the category that a notification names', async () => {
  const { phone, notification } = await showCall();
  const { channels, categories } = phone.notifyKit.state;

  const registeredIds = [...channels.keys(), ...categories.map(({ id }) => id)];

  expect(registeredIds).toContain(notification.android?.channelId ?? notification.ios.categoryId);
});

test('cancels a notification', async () => {
  const { phone, notifications } = await showCall();

  await notifications.cancel(CALL.id);

  expect(phone.notifyKit.state.displayed.size).toBe(0);
});

test.each([
  [PRESS, 'default', null],
  [ACTION_PRESS, 'accept', 'accept'],
])('event type %i on "%s" reaches the listeners of its topic', async (type, id, actionId) => {
  const { phone, notifications, notification } = await showCall();
  const [directListener, sosListener] = [jest.fn(), jest.fn()];
  notifications.onPress('direct', directListener);
  notifications.onPress('sos', sosListener);

  emitEvent(phone, type, { notification, pressAction: { id } });

  expect(directListener.mock.calls).toEqual([[{ id: CALL.id, topic: 'direct', actionId, data: CALL.data }]]);
  expect(sosListener).not.toHaveBeenCalled();
});

test('the press that launched the app waits for a listener and arrives once', async () => {
  const detail = { notification: (await showCall()).notification, pressAction: { id: 'default' } };
  const phone = installPhone();
  phone.notifyKit.state.initialNotification = detail;
  const notifications = createNotifications();
  await phone.advance(0);
  const listener = jest.fn();

  notifications.onPress('direct', listener);
  expect(listener).toHaveBeenCalledTimes(1);

  emitEvent(phone, PRESS, detail);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification that is shown again can be pressed again', async () => {
  const { phone, notifications, notification } = await showCall();
  const listener = jest.fn();
  notifications.onPress('direct', listener);

  emitEvent(phone, PRESS, { notification });
  emitEvent(phone, PRESS, { notification });

  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  installPhone().notifyKit.state.authorizationStatus = authorizationStatus;

  expect(await createNotifications().getPermission()).toBe(expected);
});
