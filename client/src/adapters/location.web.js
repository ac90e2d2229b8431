import * as Battery from 'expo-battery';

const ACCESS_BY_PERMISSION_STATE = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };
const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 5000 };

/**
 * Returns the browser's location source. It uses the Geolocation API directly: expo-location's web build has no
 * task support, and its watch reports no errors.
 */
export function createLocation() {
  let handleLocations;
  let watchId = null;
  let timerId = null;
  let lastPosition = null;
  // Safari and Firefox keep reporting 'prompt' after a grant that lasts for this page only.
  let promptResult = null;

  const getCurrentLocation = () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
    );

  async function stopUpdates() {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
    clearInterval(timerId);
    watchId = null;
  }

  return {
    async getAccess() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return (state === 'prompt' && promptResult) || ACCESS_BY_PERMISSION_STATE[state];
    },

    async requestAccess() {
      try {
        lastPosition = await getCurrentLocation();
        promptResult = 'granted';
      } catch (error) {
        promptResult = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
      }
    },

    /** A page cannot open the browser's settings. */
    openSettings: null,

    setHandler(handler) {
      handleLocations = handler;
    },

    async startUpdates({ intervalMs }) {
      await stopUpdates();
      let watchedPosition = null;
      // A watch is silent while the position is unchanged, so the position is confirmed at each interval.
      // Browsers pause the watch of a hidden page, so its silence confirms nothing.
      function reportPosition() {
        if (!watchedPosition || document.hidden) return;
        handleLocations([{ coords: watchedPosition.coords, timestamp: Date.now() }]);
      }
      let hasReported = false;
      watchId = navigator.geolocation.watchPosition(
        (position) => {
          lastPosition = watchedPosition = position;
          if (hasReported) return;
          hasReported = true;
          reportPosition();
          timerId = setInterval(reportPosition, intervalMs);
        },
        () => (watchedPosition = null),
        { enableHighAccuracy: true },
      );
    },

    /** The browser shows its own indicator. */
    async showNotification() {},

    stopUpdates,
    getLastKnownLocation: async () => lastPosition,
    getCurrentLocation,

    async getBatteryLevel() {
      return (await Battery.isAvailableAsync()) ? Battery.getBatteryLevelAsync() : null;
    },
  };
}
