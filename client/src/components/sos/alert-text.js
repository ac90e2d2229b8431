import { getAlertTimeMs } from '~/api/sos-alerts';
import { MINUTE_MS } from '~/constants/time';
import { formatClockTime, formatRelativeTime } from '~/utils/format-time';

/** Returns the sender's display name. */
export const getSenderName = (alert, t) => alert.sender.displayName ?? t('sos.unknownSender');

/** Returns the props of the sender's `Avatar`. */
export const getAvatarProps = ({ userId, sender }) => ({
  userId,
  name: sender.displayName ?? '',
  photoUrl: sender.photoUrl,
});

/** Formats the time since the end of the sender's hold, in seconds during the first minute. */
export function formatAlertAge(alert, nowMs, t) {
  const createdAtMs = getAlertTimeMs(alert, 'createdAt');
  const ageMs = nowMs - createdAtMs;
  return ageMs >= 1000 && ageMs < MINUTE_MS
    ? t('sos.alert.secondsAgo', { count: Math.floor(ageMs / 1000) })
    : formatRelativeTime(createdAtMs, nowMs, t);
}

/** Returns who acknowledged `alert` and when, or null. */
export function formatAcknowledgement(alert, t, dateLocale) {
  if (!alert.acknowledgedAt) return null;
  return t('sos.alert.acknowledgedBy', {
    name: alert.ackByName ?? t('sos.unknownSupervisor'),
    time: formatClockTime(alert.acknowledgedAt, dateLocale),
  });
}
