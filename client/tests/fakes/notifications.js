import { createPressDispatcher } from '~/adapters/notification-presses';

/** Notifications that the test reads from `shown`, by id, and taps with `press`. */
export function createFakeNotifications() {
  const { dispatchPress, onPress } = createPressDispatcher();
  const shown = new Map();
  let permission = 'granted';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    setKindNames() {},
    show: async (notification) => void shown.set(notification.id, notification),
    cancel: async (id) => void shown.delete(id),
    onPress,
    shown,
    setPermission(value) {
      permission = value;
    },
    press(id, actionId = null) {
      const { topic, data = {} } = shown.get(id);
      dispatchPress({ id, topic, actionId, data });
    },
  };
}
