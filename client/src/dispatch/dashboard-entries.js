const RANKS = { sos: 0, stale: 1, lowBattery: 2, sharing: 3, online: 4, offline: 5 };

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

/**
 * Returns the `MemberEntry` values that the dashboard shows, problems first and otherwise in their given order.
 * `channelId` keeps the members of that channel, but never hides an SOS. `speakingKeysByUserId` maps each
 * speaker to the channel key whose floor they hold, which the entry gains as `speakingKey`.
 */
export function getDashboardEntries(entries, { speakingKeysByUserId, channelId }) {
  return entries
    .filter((entry) => !channelId || entry.isSos || entry.channelKey === channelId)
    .map((entry) => {
      const speakingKey = speakingKeysByUserId.get(entry.userId);
      return speakingKey ? { ...entry, isSpeaking: true, speakingKey } : entry;
    })
    .sort((first, second) => getRank(first) - getRank(second));
}
