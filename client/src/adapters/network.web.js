const CONNECTIVITY_EVENTS = ['online', 'offline'];

/** Reports connectivity. NetInfo ignores these events in browsers that have `navigator.connection`. */
export function createNetwork() {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const notifyListener = () => listener(navigator.onLine);
      CONNECTIVITY_EVENTS.forEach((type) => window.addEventListener(type, notifyListener));
      return () => CONNECTIVITY_EVENTS.forEach((type) => window.removeEventListener(type, notifyListener));
    },
  };
}
