const CENTRE = { lat: 53.5436, lng: 9.9805 };
const METRES_PER_LATITUDE_DEGREE = 111_195;

/** Returns the position `eastM` and `northM` metres from a fixed centre. */
export function getPosition(eastM, northM) {
  const metresPerLongitudeDegree = METRES_PER_LATITUDE_DEGREE * Math.cos((CENTRE.lat * Math.PI) / 180);
  return {
    lat: CENTRE.lat + northM / METRES_PER_LATITUDE_DEGREE,
    lng: CENTRE.lng + eastM / metresPerLongitudeDegree,
  };
}

/** Returns the same position as Playwright's `geolocation`. */
export function getGeolocation(eastM, northM) {
  const { lat, lng } = getPosition(eastM, northM);
  return { latitude: lat, longitude: lng, accuracy: 6 };
}

/** Uploads `fixes` (`{eastM, northM, ageS?, ...LocationFix fields}`) as `user`. */
export function uploadFixes(user, fixes) {
  const nowMs = Date.now();
  return user.post(`/orgs/${user.orgId}/locations`, {
    sentAt: new Date(nowMs).toISOString(),
    fixes: fixes.map(({ eastM, northM, ageS = 0, ...fields }) => ({
      ...getPosition(eastM, northM),
      accuracyM: 6,
      recordedAt: new Date(nowMs - ageS * 1000).toISOString(),
      ...fields,
    })),
  });
}
