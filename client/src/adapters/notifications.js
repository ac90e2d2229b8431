import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

import { createPressDispatcher } from './notification-presses';

/** The drawable that the expo-notifications config plugin generates. */
export const NOTIFICATION_ICON = 'notification_icon';

const DEFAULT_ACTION_ID = 'default';

const KINDS = {
  call: { importance: AndroidImportance.HIGH, category: AndroidCategory.CALL, level: 'timeSensitive' },
  alarm: { importance: AndroidImportance.HIGH, category: AndroidCategory.ALARM, level: 'timeSensitive' },
  notice: { importance: AndroidImportance.DEFAULT, category: AndroidCategory.STATUS, level: 'active' },
};

/** Escapes `text` on Android, where notify-kit parses titles and bodies as HTML. */
export function formatNotificationText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function getPermissionName({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function parsePress({ notification, pressAction }) {
  const actionId = pressAction?.id ?? DEFAULT_ACTION_ID;
  return {
    id: notification.id,
    topic: notification.data?.topic,
    actionId: actionId === DEFAULT_ACTION_ID ? null : actionId,
    data: JSON.parse(notification.data?.json ?? '{}'),
  };
}

function listenForPresses(dispatchPress) {
  // The press that launches the app can arrive twice: as the first event and as the initial notification.
  let firstPress = null;

  function handlePress(detail, origin) {
    const press = parsePress(detail);
    const isDuplicate = firstPress?.id === press.id && firstPress.origin !== origin;
    firstPress = firstPress ? { id: null } : { id: press.id, origin };
    if (!isDuplicate) dispatchPress(press);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) handlePress(detail, 'event');
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then((detail) => detail && handlePress(detail, 'launch'));
}

/** Returns the phone's local notifications. notification-types.js documents the interface. */
export function createNotifications() {
  const { dispatchPress, onPress } = createPressDispatcher();
  const iosCategories = new Map();
  let channelsCreated = Promise.resolve();
  listenForPresses(dispatchPress);

  function registerIosActions(categoryId, actions) {
    iosCategories.set(categoryId, {
      id: categoryId,
      actions: actions.map(({ id, label, opensApp = false }) => ({ id, title: label, foreground: opensApp })),
    });
    return notifee.setNotificationCategories([...iosCategories.values()]);
  }

  return {
    getPermission: async () => getPermissionName(await notifee.getNotificationSettings()),
    requestPermission: async () => getPermissionName(await notifee.requestPermission()),
    setKindNames(names) {
      channelsCreated = notifee.createChannels(
        Object.entries(KINDS).map(([id, { importance }]) => ({
          id,
          name: names[id],
          importance,
          sound: 'default',
        })),
      );
    },
    async show({ id, topic, kind = 'notice', title, body = '', data = {}, actions = [] }) {
      const categoryId = [topic, ...actions.map((action) => action.id)].join('.');
      await Promise.all([channelsCreated, registerIosActions(categoryId, actions)]);
      await notifee.displayNotification({
        id,
        title: formatNotificationText(title),
        body: formatNotificationText(body),
        data: { topic, json: JSON.stringify(data) },
        android: {
          channelId: kind,
          category: KINDS[kind].category,
          smallIcon: NOTIFICATION_ICON,
          actions: actions.map(({ id: actionId, label, opensApp }) => ({
            title: label,
            pressAction: opensApp ? { id: actionId, launchActivity: 'default' } : { id: actionId },
          })),
        },
        ios: { categoryId, sound: 'default', interruptionLevel: KINDS[kind].level },
      });
    },
    cancel: (id) => notifee.cancelNotification(id),
    onPress,
  };
}
