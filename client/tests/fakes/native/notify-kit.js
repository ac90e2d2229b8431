/** The native half of react-native-notify-kit 10.7.1. The library's own validation runs on top of it. */
export function createFakeNotifyKit() {
  const state = {
    authorizationStatus: 1,
    initialNotification: null,
    channels: new Map(),
    categories: [],
    displayed: new Map(),
  };
  const getSettings = async () => ({ authorizationStatus: state.authorizationStatus });
  const addChannel = (channel) => state.channels.set(channel.id, channel);

  const turboModule = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    getNotificationSettings: getSettings,
    requestPermission: jest.fn(getSettings),
    getInitialNotification: async () => state.initialNotification,
    createChannel: async (channel) => addChannel(channel),
    createChannels: async (channels) => channels.forEach(addChannel),
    setNotificationCategories: async (categories) => void (state.categories = categories),
    displayNotification: async (notification) => void state.displayed.set(notification.id, notification),
    cancelNotification: async (id) => void state.displayed.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => state.displayed.delete(id)),
    async stopForegroundService() {
      state.displayed.forEach(({ id, android }) => android.asForegroundService && state.displayed.delete(id));
    },
  };
  return { turboModule, state };
}
