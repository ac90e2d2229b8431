import { createPressDispatcher } from './notification-presses';

// Safari on iOS and insecure origins have no Notification API.
const readPermission = () => window.Notification?.permission ?? 'denied';
const getPermission = async () => (readPermission() === 'default' ? 'undetermined' : readPermission());

/** Returns the browser's notifications. notification-types.js documents the interface. */
export function createNotifications() {
  const { dispatchPress, onPress } = createPressDispatcher();
  const shownNotifications = new Map();

  async function cancel(id) {
    shownNotifications.get(id)?.close();
    shownNotifications.delete(id);
  }

  return {
    getPermission,
    async requestPermission() {
      await window.Notification?.requestPermission();
      return getPermission();
    },
    // Browsers have no notification channels.
    setKindNames() {},
    async show({ id, topic, kind = 'notice', title, body = '', data = {} }) {
      if (readPermission() !== 'granted') return;
      let notification;
      try {
        notification = new window.Notification(title, {
          body,
          tag: id,
          requireInteraction: kind !== 'notice',
        });
      } catch {
        // Chrome on Android grants the permission, but shows notifications only from a service worker.
        return;
      }
      notification.onclick = () => {
        window.focus();
        cancel(id);
        dispatchPress({ id, topic, actionId: null, data });
      };
      shownNotifications.set(id, notification);
    },
    cancel,
    onPress,
  };
}
