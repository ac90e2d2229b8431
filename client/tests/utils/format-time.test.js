import { formatDuration, formatRelativeTime, formatTimeOrDate, getRegionalLocale } from '~/utils/format-time';

const NOW_MS = new Date(2027, 0, 11, 12).getTime();
const formatKey = (key, { count } = {}) => [key, count];

test.each([
  [-500, '0:00'],
  [5600, '0:06'],
  [59_980, '1:00'],
  [754_000, '12:34'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [-90_000, 'ui.time.justNow', undefined],
  [59_999, 'ui.time.justNow', undefined],
  [60_000, 'ui.time.minutesAgo', 1],
  [2 * 3_600_000, 'ui.time.hoursAgo', 2],
  [49 * 3_600_000, 'ui.time.daysAgo', 2],
])('describes an age of %i ms with %s', (ageMs, expectedKey, expectedCount) => {
  expect(formatRelativeTime(NOW_MS - ageMs, NOW_MS, formatKey)).toEqual([expectedKey, expectedCount]);
});

test('shows the time for today and the date for yesterday', () => {
  expect(formatTimeOrDate(new Date(2027, 0, 11, 10, 41), NOW_MS, 'en-GB')).toBe('10:41');
  expect(formatTimeOrDate(new Date(2027, 0, 10, 23, 59), NOW_MS, 'en-GB')).toBe('10 Jan');
});

test.each([
  ['GB', /^15:41$/],
  ['US', /^3:41\sPM$/],
  [null, /^3:41\sPM$/],
  ['', /^3:41\sPM$/],
])('formats an English time in region %p as %s', (regionCode, expectedPattern) => {
  const locale = getRegionalLocale('en', regionCode);

  expect(formatTimeOrDate(new Date(2027, 0, 11, 15, 41), NOW_MS, locale)).toMatch(expectedPattern);
});
