import { ORG_ID } from './fixtures';

/** The start time of the fake clock. */
export const SERVER_TIME = '2027-01-11T09:00:00Z';

export function buildLatestFix(overrides) {
  return {
    orgId: ORG_ID,
    userId: 'u_luis',
    lat: 45.27,
    lng: 13.71,
    accuracyM: 6,
    speedMps: 11.7,
    headingDeg: 45,
    batteryLevel: 0.78,
    recordedAt: SERVER_TIME,
    isLowAccuracy: false,
    isSharing: true,
    ...overrides,
  };
}
