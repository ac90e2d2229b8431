import { createInstance } from 'i18next';

import map from '~/lang/en/map.json';
import { createLocationFormat, usesImperialUnits } from '~/location/location-format';
import { createMemberEntry, localiseFixes, mergeFixes } from '~/location/member-status';
import { getTrailLengthM, simplifyTrail } from '~/location/trail';

import { buildMember } from '../helpers/fixtures';
import { buildLatestFix } from '../helpers/location-fixtures';

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { translation: { map } } }, interpolation: { escapeValue: false } });
const createFormat = (isImperial = false) => createLocationFormat({ t: i18n.t, language: 'en', isImperial });

function createEntry(ageMs, fix, member = { isOnline: true }) {
  return createMemberEntry(buildMember(member), { ...buildLatestFix(fix), recordedAtMs: 0 }, ageMs);
}

test.each([
  ['now · 42 km/h', 9999, {}],
  ['12 s · Stopped', 12_400, { speedMps: 0.3 }],
  ['1 min', 119_999, { speedMps: null }],
  ['now · ±140 m', 0, { accuracyM: 140 }],
  ['Sharing off', 0, { isSharing: false }],
  ['2 min ago', 120_000, {}],
  ['2 min ago · Sharing off', 120_000, { isSharing: false }],
  ['6 min ago · Low battery', 360_000, { batteryLevel: 0.04 }],
])('a marker reads "%s" at an age of %i ms', (expected, ageMs, fix) => {
  expect(createFormat().formatMarkerStatus(createEntry(ageMs, fix))).toBe(expected);
});

test('a stale marker of an offline member says so', () => {
  expect(createEntry(120_000, {}, { isOnline: false }).staleReason).toBe('offline');
});

test('a fix is hidden at 30 min', () => {
  expect([createEntry(1_799_999).fix, createEntry(1_800_000).fix]).toEqual([expect.any(Object), null]);
});

test("ages follow the server's clock when the device's is wrong", () => {
  const fixes = [buildLatestFix({ recordedAt: '2027-01-11T08:59:30Z' })];

  const [fix] = localiseFixes(fixes, { serverTime: '2027-01-11T09:00:00Z', nowMs: 100_000 });

  expect(fix.recordedAtMs).toBe(70_000);
});

test('an older fix does not replace a newer one', () => {
  const newerFix = buildLatestFix({ recordedAt: '2027-01-11T09:00:00.500000Z' });

  expect(mergeFixes([newerFix], [buildLatestFix({ recordedAt: '2027-01-11T09:00:00Z' })])).toEqual([
    newerFix,
  ]);
});

test.each([
  [false, 6, '6 m'],
  [false, 996, '1 km'],
  [false, 1240, '1.2 km'],
  [false, 25_400, '25 km'],
  [true, 6, '20 ft'],
  [true, 1240, '0.8 mi'],
])('with isImperial %s, %i m reads "%s"', (isImperial, distanceM, expected) => {
  expect(createFormat(isImperial).formatDistance(distanceM)).toBe(expected);
});

test.each([
  [{ measurementSystem: 'uk', regionCode: 'GB' }, true],
  [{ measurementSystem: 'metric', regionCode: 'US' }, false],
  [{ measurementSystem: null, regionCode: 'US' }, true],
  [{ measurementSystem: null, regionCode: null }, false],
])('the locale %o uses miles: %s', (locale, expected) => {
  expect(usesImperialUnits(locale)).toBe(expected);
});

test('the drift of a parked phone adds nothing to the trail', () => {
  const fixes = [0, 3, -2, 4, 0].map((step) => buildLatestFix({ lat: 45.27 + step * 0.00001 }));

  expect(getTrailLengthM(simplifyTrail(fixes))).toBe(0);
});
