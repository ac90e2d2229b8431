import { createNotifications } from '~/adapters/notifications.web';

const ALERT = { id: 'sos-1', topic: 'sos', kind: 'alarm', title: 'SOS', data: { alertId: 'a_1' } };

function installBrowser(permission) {
  const Notification = jest.fn(function createNotification() {
    this.close = jest.fn();
  });
  globalThis.window = { Notification: Object.assign(Notification, { permission }), focus: jest.fn() };
  return Notification.mock.instances;
}

test('a click focuses the window and reaches the listener of its topic', async () => {
  const instances = installBrowser('granted');
  const notifications = createNotifications();
  const listener = jest.fn();
  notifications.onPress('sos', listener);
  await notifications.show(ALERT);

  instances[0].onclick();

  expect(window.focus).toHaveBeenCalled();
  expect(listener).toHaveBeenCalledWith({ id: ALERT.id, topic: 'sos', actionId: null, data: ALERT.data });
});

test('cancel closes the notification', async () => {
  const instances = installBrowser('granted');
  const notifications = createNotifications();
  await notifications.show(ALERT);

  await notifications.cancel(ALERT.id);

  expect(instances[0].close).toHaveBeenCalled();
});

test('shows nothing without the permission', async () => {
  const instances = installBrowser('default');

  await createNotifications().show(ALERT);

  expect(instances).toEqual([]);
});

test('a browser without the Notification API reports a denied permission', async () => {
  globalThis.window = {};

  expect(await createNotifications().requestPermission()).toBe('denied');
});
