import { createFixSampler, parseLocation } from '~/location/fix-sampler';

import { buildLocation } from '../fakes/location';

const INTERVAL_MS = 5000;
const HOUR_MS = 3_600_000;

const buildFix = (timestamp, coords) => parseLocation(buildLocation(timestamp, coords));

function sampleEach(fixes, getNowMs = (fix) => fix.recordedAtMs) {
  const sampler = createFixSampler();
  return fixes.flatMap((fix) =>
    sampler.sampleFixes([fix], { intervalMs: INTERVAL_MS, nowMs: getNowMs(fix) }),
  );
}

const getTimes = (fixes) => fixes.map((fix) => fix.recordedAtMs);

test.each([-1, NaN, null])('a speed and heading of %s are unknown', (sentinel) => {
  expect(buildFix(0, { speed: sentinel, heading: sentinel })).toMatchObject({
    speedMps: null,
    headingDeg: null,
  });
});

test.each([{ accuracy: -1 }, { latitude: 0, longitude: 0 }, { latitude: NaN }, { longitude: 181 }])(
  'a location with %o is discarded',
  (coords) => {
    expect(buildFix(0, coords)).toBeNull();
  },
);

test('a fix every second becomes a fix every interval', () => {
  const fixes = Array.from({ length: 11 }, (_, index) => buildFix(index * 1000));

  expect(getTimes(sampleEach(fixes))).toEqual([0, 5000, 10_000]);
});

test('a fix that comes slightly early is kept', () => {
  expect(sampleEach([buildFix(0), buildFix(4900)])).toHaveLength(2);
});

test('the newest fix of a batch is kept', () => {
  const fixes = Array.from({ length: 8 }, (_, index) => buildFix(index * 1000));

  const samples = createFixSampler().sampleFixes(fixes, { intervalMs: INTERVAL_MS, nowMs: 7000 });

  expect(getTimes(samples)).toEqual([2000, 7000]);
});

test('sampling continues after the clock is set back', () => {
  expect(sampleEach([buildFix(HOUR_MS), buildFix(0), buildFix(5000)])).toHaveLength(3);
});

test("satellite times move to the device's clock once two deliveries agree on the skew", () => {
  const samples = sampleEach([buildFix(0), buildFix(5000)], (fix) => fix.recordedAtMs + HOUR_MS);

  expect(samples.at(-1).recordedAtMs).toBe(HOUR_MS + 5000);
});

test('a cached fix keeps its age', () => {
  expect(getTimes(sampleEach([buildFix(0)], () => HOUR_MS))).toEqual([0]);
});

test('a missing speed is derived from the displacement', () => {
  const fixes = [buildFix(0, { speed: null }), buildFix(10_000, { speed: null, latitude: 45.271 })];

  expect(sampleEach(fixes).at(-1)).toMatchObject({ speedMps: expect.closeTo(11.1, 1), headingDeg: 0 });
});

test('drift within the accuracy counts as stopped', () => {
  const fixes = [buildFix(0, { speed: -1 }), buildFix(5000, { speed: -1, latitude: 45.27004 })];

  expect(sampleEach(fixes).at(-1).speedMps).toBe(0);
});
