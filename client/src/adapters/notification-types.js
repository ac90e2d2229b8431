/**
 * @typedef {object} LocalNotification
 * @property {string} id Showing an id again replaces the notification.
 * @property {string} topic Selects the `onPress` listeners, for example 'direct' or 'sos'.
 * @property {'call' | 'alarm' | 'notice'} [kind] The Android channel and the iOS interruption level.
 * @property {string} title
 * @property {string} [body]
 * @property {object} [data] JSON that comes back with the press.
 * @property {{id: string, label: string, opensApp?: boolean}[]} [actions] Buttons; browsers show none.
 */

/**
 * @typedef {object} NotificationPress
 * @property {string} id
 * @property {string} topic
 * @property {string | null} actionId Null for a tap on the notification itself.
 * @property {object} data
 */

/**
 * @typedef {object} Notifications
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermission Android never reports 'undetermined'.
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} requestPermission
 * @property {(names: {call: string, alarm: string, notice: string}) => void} setKindNames Names Android's channels.
 * @property {(notification: LocalNotification) => Promise<void>} show Shows nothing without the permission.
 * @property {(id: string) => Promise<void>} cancel
 * @property {(topic: string, listener: (press: NotificationPress) => void) => () => void} onPress
 *   A press that found no listener, as in a cold start, goes to the topic's next listener.
 */

export {};
