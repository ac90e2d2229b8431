import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '~/constants/time';

/** Returns the Intl locale of `language`, with the ASCII digits that counts, durations and codes also use. */
export function getFormatLocale(language) {
  return `${language}-u-nu-latn`;
}

/** Formats `durationMs` as minutes and seconds ("0:06"), rounded to the nearest second. */
export function formatDuration(durationMs) {
  const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Formats the time of day of `date` (a Date, an ISO string or epoch milliseconds). */
export function formatClockTime(date, language) {
  return new Date(date).toLocaleTimeString(getFormatLocale(language), { hour: 'numeric', minute: '2-digit' });
}

/** Formats the day and month of `date`. */
export function formatDate(date, language) {
  return new Date(date).toLocaleDateString(getFormatLocale(language), { day: 'numeric', month: 'short' });
}

/** Formats the time of day for a `date` on the same day as `nowMs`, and the day and month otherwise. */
export function formatTimeOrDate(date, nowMs, language) {
  const isToday = new Date(date).toDateString() === new Date(nowMs).toDateString();
  return isToday ? formatClockTime(date, language) : formatDate(date, language);
}

/** Formats the age of `date` ("2 min ago") through `t`, because Hermes has no Intl.RelativeTimeFormat. */
export function formatRelativeTime(date, nowMs, t) {
  const ageMs = nowMs - new Date(date).getTime();
  if (ageMs < MINUTE_MS) return t('ui.time.justNow');
  if (ageMs < HOUR_MS) return t('ui.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('ui.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('ui.time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}
