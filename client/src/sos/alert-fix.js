import { getAlertTimeMs } from '~/api/sos-alerts';

/** Returns the newer of the position in `alert` and its sender's `sharedFix`, or null. */
export function getAlertFix(alert, sharedFix) {
  if (alert.lat === null) return sharedFix ?? null;
  const recordedAtMs = getAlertTimeMs(alert, 'locatedAt');
  if (sharedFix?.recordedAtMs >= recordedAtMs) return sharedFix;
  const { lat, lng, accuracyM } = alert;
  const batteryLevel = sharedFix?.batteryLevel ?? null;
  return {
    lat,
    lng,
    accuracyM,
    recordedAtMs,
    batteryLevel,
    speedMps: null,
    headingDeg: null,
    isSharing: true,
  };
}
