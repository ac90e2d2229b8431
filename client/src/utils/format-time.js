import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '~/constants/time';

const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/;

/** Returns `language` with `regionCode` ("en-GB"). Omits a missing or malformed code, on which Intl throws. */
export function getRegionalLocale(language, regionCode) {
  return REGION_CODE_PATTERN.test(regionCode) ? `${language}-${regionCode}` : language;
}

/** Returns `locale` with the ASCII digits that counts, durations and codes also use. */
export function getFormatLocale(locale) {
  return `${locale}-u-nu-latn`;
}

/** Formats `durationMs` as minutes and seconds ("0:06"), rounded to the nearest second. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Formats the time of day of `date` (a Date, an ISO string or epoch milliseconds). */
export function formatClockTime(date, locale) {
  return new Date(date).toLocaleTimeString(getFormatLocale(locale), { hour: 'numeric', minute: '2-digit' });
}

/** Formats the day and month of `date`. */
export function formatDate(date, locale) {
  return new Date(date).toLocaleDateString(getFormatLocale(locale), { day: 'numeric', month: 'short' });
}

/** Formats the time of day for a `date` on the same day as `nowMs`, and the day and month otherwise. */
export function formatTimeOrDate(date, nowMs, locale) {
  const isToday = new Date(date).toDateString() === new Date(nowMs).toDateString();
  return isToday ? formatClockTime(date, locale) : formatDate(date, locale);
}

/** Formats the age of `date` ("2 min ago") through `t`, because Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(date, nowMs, t) {
  const ageMs = nowMs - new Date(date).getTime();
  if (ageMs < MINUTE_MS) return t('ui.time.justNow');
  if (ageMs < HOUR_MS) return t('ui.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('ui.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('ui.time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}
