// 112 reaches emergency services from a mobile phone in most other regions.
const DEFAULT_EMERGENCY_NUMBER = '112';
const REGIONS_BY_NUMBER = {
  911: ['US', 'CA', 'MX', 'AR', 'PH', 'PR'],
  999: ['GB', 'HK', 'MY', 'AE'],
  119: ['JP', 'KR', 'TW'],
  '000': ['AU'],
  111: ['NZ'],
  120: ['CN'],
  192: ['BR'],
  995: ['SG'],
};

/** Returns the number to call for an ambulance in the ISO 3166 region `regionCode`. */
export function getEmergencyNumber(regionCode) {
  const match = Object.entries(REGIONS_BY_NUMBER).find(([, regionCodes]) => regionCodes.includes(regionCode));
  return match?.[0] ?? DEFAULT_EMERGENCY_NUMBER;
}

/** Formats a position to about one metre, with decimal points in every language, as map searches expect. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
