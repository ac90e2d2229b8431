import { createMemberEntry } from '~/location/member-status';

const MINUTE_MS = 60_000;
const RANKS = { sos: 0, stale: 1, lowBattery: 2, sharing: 3, online: 4, offline: 5 };
const UNKNOWN_FIX_FIELDS = { accuracyM: null, speedMps: null, headingDeg: null, batteryLevel: null };

// Speaking has no rank: rows that move with every transmission would put a call button under another name.
function getRank({ isSos, isStale, isLowBattery, isSharingOff, isOnline }) {
  if (isSos) return RANKS.sos;
  if (isSharingOff) return isOnline ? RANKS.online : RANKS.offline;
  if (isStale) return RANKS.stale;
  return isLowBattery ? RANKS.lowBattery : RANKS.sharing;
}

/** Returns whether a dispatcher should check on the member: an SOS, a stale fix or a low battery. */
export function hasProblem(entry) {
  return getRank(entry) < RANKS.sharing;
}

/** An alert's position shows even when its sender does not share, and however old it is. */
function addAlert(entry, { lat, lng, createdAt }, nowMs) {
  const recordedAtMs = Date.parse(createdAt);
  const hasCurrentFix = entry.fix?.isSharing || entry.fix?.recordedAtMs >= recordedAtMs;
  if (hasCurrentFix || lat === null) return { ...entry, isSos: true };
  const fix = { ...UNKNOWN_FIX_FIELDS, lat, lng, isSharing: true, recordedAtMs };
  const ageMs =
    createMemberEntry(entry.member, fix, nowMs).ageMs ??
    Math.floor((nowMs - recordedAtMs) / MINUTE_MS) * MINUTE_MS;
  return { ...entry, fix, ageMs, isSos: true };
}

/**
 * Returns the `MemberEntry` values that the dashboard shows, problems first and otherwise in their given order.
 * `channelId` keeps the members of that channel, but never hides an SOS. `speakingKeysByUserId` maps each
 * speaker to the channel key whose floor they hold, which the entry gains as `speakingKey`.
 */
export function getDashboardEntries(entries, { alerts, speakingKeysByUserId, channelId, nowMs }) {
  const alertsByUserId = new Map(alerts.map((alert) => [alert.userId, alert]));
  return entries
    .map((entry) => {
      const speakingKey = speakingKeysByUserId.get(entry.userId);
      const liveEntry = speakingKey ? { ...entry, isSpeaking: true, speakingKey } : entry;
      const alert = alertsByUserId.get(entry.userId);
      return alert ? addAlert(liveEntry, alert, nowMs) : liveEntry;
    })
    .filter((entry) => !channelId || entry.isSos || entry.channelKey === channelId)
    .sort((first, second) => getRank(first) - getRank(second));
}
