import NetInfo from '@react-native-community/netinfo';

/** Reports connectivity. Listeners are also called on a handover, such as Wi-Fi to mobile data. */
export function createNetwork() {
  // NetInfo's reachability probe would contact a third party; the socket already tests our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set();
  let isOnline = true;
  let connectionType = null;
  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected === isOnline && state.type === connectionType) return;
    isOnline = isConnected;
    connectionType = state.type;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
