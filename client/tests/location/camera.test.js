import fc from 'fast-check';

import { getCameraOffset, getFittingCamera, projectPosition, unprojectPoint } from '~/location/camera';
import { clusterEntries } from '~/location/clustering';
import { getBearingDeg, getCompassPoint, getDistanceM } from '~/utils/geo';

const SIZE = { width: 390, height: 844 };
const PADDING = { horizontal: 40, top: 100, bottom: 300 };
const LONDON = { lat: 51.5074, lng: -0.1278 };
const PARIS = { lat: 48.8566, lng: 2.3522 };

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const cityPositions = fc.array(fc.record({ lat: createRange(45, 46), lng: createRange(13, 14) }), {
  minLength: 1,
  maxLength: 40,
});
const createEntries = (positions) => positions.map((fix, index) => ({ userId: `u_${index}`, fix }));
const fitPositions = (positions) => getFittingCamera(positions, { size: SIZE, padding: PADDING });

test('Paris is 344 km south-east of London', () => {
  expect(getDistanceM(LONDON, PARIS) / 1000).toBeCloseTo(343.6, 0);
  expect(getCompassPoint(getBearingDeg(LONDON, PARIS))).toBe('se');
});

test('projection and its inverse agree', () => {
  expect(unprojectPoint(projectPosition(LONDON, 12), 12)).toEqual({
    lat: expect.closeTo(LONDON.lat, 8),
    lng: expect.closeTo(LONDON.lng, 8),
  });
});

test('a fitted camera shows every position inside the padding', () => {
  fc.assert(
    fc.property(cityPositions, (positions) =>
      positions
        .map((position) => getCameraOffset(fitPositions(positions), position))
        .every(
          ({ x, y }) =>
            Math.abs(x) < SIZE.width / 2 - PADDING.horizontal + 1 &&
            y > PADDING.top - SIZE.height / 2 - 1 &&
            y < SIZE.height / 2 - PADDING.bottom + 1,
        ),
    ),
    { seed: 1 },
  );
});

test('a group on both sides of the antimeridian is fitted closely', () => {
  const positions = [179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));

  expect(fitPositions(positions).zoom).toBeGreaterThan(13);
});

test('each visible member is in exactly one marker or cluster', () => {
  fc.assert(
    fc.property(cityPositions, (positions) => {
      const entries = createEntries(positions);
      const options = { camera: fitPositions(positions), size: SIZE, isPinned: () => false };
      const { singles, clusters } = clusterEntries(entries, options);
      const shown = [...singles, ...clusters.flatMap((cluster) => cluster.entries)];
      return shown.length === entries.length && new Set(shown).size === entries.length;
    }),
    { seed: 1 },
  );
});

test('a pinned member stays out of the cluster around them', () => {
  const entries = createEntries([LONDON, LONDON, LONDON]);
  const isPinned = (entry) => entry === entries[1];

  const result = clusterEntries(entries, { camera: { ...LONDON, zoom: 16 }, size: SIZE, isPinned });

  expect(result).toMatchObject({ singles: [entries[1]], clusters: [{ entries: { length: 2 } }] });
});

test('members far outside the view get no marker', () => {
  const options = { camera: { ...LONDON, zoom: 16 }, size: SIZE, isPinned: () => false };

  expect(clusterEntries(createEntries([PARIS]), options)).toEqual({ singles: [], clusters: [] });
});
