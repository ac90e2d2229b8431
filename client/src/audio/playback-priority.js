/** A lower number wins. */
export const PRIORITY = { sos: 0, broadcast: 1, adminCall: 2, direct: 3, selected: 4, scanned: 5 };

/** Returns the playback priority of a stream, given the keys that the user has selected. */
export function getPriority({ kind, channelKey }, { selectedChannelKey, directChannelKey }) {
  if (kind !== 'normal' && kind in PRIORITY) return PRIORITY[kind];
  if (channelKey === directChannelKey) return PRIORITY.direct;
  return channelKey === selectedChannelKey ? PRIORITY.selected : PRIORITY.scanned;
}

/** Returns true for the priorities that play even over the user's own transmission or replay. */
export function isUrgent(priority) {
  return priority <= PRIORITY.broadcast;
}

/** Returns the stream to play from `streams`, which are in start order. The earlier one wins a tie. */
export function selectStream(streams, selection) {
  return streams.reduce(
    (best, stream) =>
      !best || getPriority(stream, selection) < getPriority(best, selection) ? stream : best,
    null,
  );
}
