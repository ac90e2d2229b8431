/** A location source whose permission and deliveries the test controls. */
export function createFakeLocation({ access = 'granted', accessAfterRequest = 'granted' } = {}) {
  let handleLocations;
  const location = {
    access,
    /** The options of the running updates, or null. */
    updates: null,
    startCount: 0,
    lastKnownLocation: null,
    getAccess: async () => location.access,
    requestAccess: async () => void (location.access = accessAfterRequest),
    openSettings: jest.fn(),
    setHandler: (handler) => void (handleLocations = handler),
    async startUpdates(options) {
      location.updates = options;
      location.startCount += 1;
    },
    showNotification: jest.fn(),
    stopUpdates: async () => void (location.updates = null),
    getLastKnownLocation: async () => location.lastKnownLocation,
    getCurrentLocation: async () => location.lastKnownLocation,
    getBatteryLevel: async () => 0.78,
    /** Runs the background task with `locations`, as the OS does. */
    deliverLocations: (...locations) => handleLocations(locations),
  };
  return location;
}

/** Returns an expo-location `LocationObject`. */
export function buildLocation(timestamp, coords) {
  return {
    timestamp,
    coords: { latitude: 45.27, longitude: 13.71, accuracy: 6, speed: 10, heading: 45, ...coords },
  };
}
