/**
 * Returns what the sender is told about `entry`. 'withdrawn' was cancelled before the server confirmed it, and
 * is kept only until the server confirms that it never arrived.
 *
 * @param {import('~/redux/sos-queue-slice').SosEntry} entry
 * @returns {'sending' | 'queued' | 'delivered' | 'acknowledged' | 'resolved' | 'cancelled' | 'cancelling' |
 *   'withdrawn' | 'refused'}
 */
export function getEntryStatus({ alert, isCancelPending, isSaved, failureCount, refusalCode }) {
  if (refusalCode) return 'refused';
  if (alert?.closedAt) return alert.state;
  if (isCancelPending) return alert ? 'cancelling' : 'withdrawn';
  if (alert) return alert.state === 'open' ? 'delivered' : 'acknowledged';
  return isSaved && failureCount > 0 ? 'queued' : 'sending';
}

/** Returns true when the server has nothing more to say about `entry`. */
export const isEntryFinished = (entry) => Boolean(entry.refusalCode || entry.alert?.closedAt);

/** Returns true while `entry` waits for the server to receive it. */
export const isEntryUnsent = (entry) => ['sending', 'queued'].includes(getEntryStatus(entry));

/** Returns the entries of `state` that belong to the account `userId` on `serverUrl`, oldest first. */
export function getAccountEntries(state, { userId, serverUrl }) {
  return state.sosQueue.entries.filter((entry) => entry.userId === userId && entry.serverUrl === serverUrl);
}

/** Returns the newest of `entries` that its sender should see, or null. An older alert never hides a refusal. */
export function findVisibleEntry(entries) {
  const visibleEntries = entries.filter((entry) => getEntryStatus(entry) !== 'withdrawn');
  return visibleEntries.findLast(({ alert }) => !alert?.closedAt) ?? visibleEntries.at(-1) ?? null;
}
