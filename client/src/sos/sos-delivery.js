import { SOS_RETRY_INTERVAL_MS } from '~/constants/sos';
import { removeSosEntry, updateSosEntry } from '~/redux/sos-queue-slice';
import { createTimeout } from '~/utils/timeout';

import { hasPendingChange, REFUSAL_CODES, sendEntryRequest } from './entry-request';
import { isEntryFinished } from './entry-status';

/**
 * Keeps the entries of `getEntries` in step with the server. While one is unfinished it sends a request every
 * 5 s, which also tells the sender of an acknowledgement that the socket missed.
 *
 * @param {object} dependencies
 * @param {() => import('~/redux/sos-queue-slice').SosEntry[]} dependencies.getEntries The current account's.
 * @param {(alert: object) => void} dependencies.onAlert Must store the alert in its entry before it returns.
 * @param {() => void} dependencies.onCancelExpired
 */
export function createSosDelivery({ api, clock, dispatch, getEntries, onAlert, onCancelExpired }) {
  const retryTimeout = createTimeout(clock);
  const openRequests = new Set();

  const findEntry = (entryId) => getEntries().find(({ id }) => id === entryId);
  const listOpenRequests = (entryId) => [...openRequests].filter(({ id }) => id === entryId);
  const updateEntry = (id, patch) => dispatch(updateSosEntry({ id, ...patch }));

  function applyResult(sentEntry, { alert, sentFields }) {
    const entry = findEntry(sentEntry.id);
    const unchangedFields = sentFields.filter((field) => entry[field] === sentEntry[field]);
    onAlert(alert);
    updateEntry(entry.id, {
      failureCount: 0,
      ...Object.fromEntries(unchangedFields.map((field) => [field, null])),
    });
  }

  /** Returns true when the error settles the request, so that the next one need not wait. */
  function applyError(sentEntry, { code }) {
    const { id, alert, failureCount, isCancelPending } = findEntry(sentEntry.id);
    const isUpdate = sentEntry.alert !== null && !sentEntry.isCancelPending;
    if (code === 'sos_cancel_expired') {
      updateEntry(id, { isCancelPending: false });
      onCancelExpired();
    } else if (code === 'sos_closed' || (code === 'validation_failed' && isUpdate)) {
      updateEntry(id, { isCancelPending: false, pendingFix: null, pendingNote: null });
    } else if (!REFUSAL_CODES.has(code)) {
      updateEntry(id, { failureCount: failureCount + 1 });
      return false;
    } else if (isCancelPending && !alert) {
      dispatch(removeSosEntry(id));
    } else {
      updateEntry(id, { refusalCode: code });
    }
    return true;
  }

  async function sendRequest(entry) {
    const request = { id: entry.id, isUpdate: entry.alert !== null && hasPendingChange(entry) };
    openRequests.add(request);
    const outcome = await sendEntryRequest(api, entry, clock.now()).catch((error) => ({ error }));
    openRequests.delete(request);
    // The entry was dismissed, or another account has signed in.
    if (!findEntry(entry.id)) return;
    if (outcome.alert) applyResult(entry, outcome);
    else if (!applyError(entry, outcome.error)) return;

    const nextEntry = findEntry(entry.id);
    if (nextEntry && (hasPendingChange(nextEntry) || outcome.error?.code === 'sos_closed'))
      deliverEntry(nextEntry);
  }

  /** A request that hangs delays another only where their order matters. */
  function isWaiting({ id, alert, isCancelPending }) {
    // "Not found" answers a cancellation for good only when no creation is on its way.
    if (isCancelPending) return !alert && listOpenRequests(id).length > 0;
    return listOpenRequests(id).some(({ isUpdate }) => isUpdate);
  }

  function deliverEntry(entry) {
    if (!isEntryFinished(entry) && !isWaiting(entry)) sendRequest(entry);
  }

  /** Sends a request for each unfinished entry now, and again every 5 s. */
  function deliverEntries() {
    const entries = getEntries().filter((entry) => !isEntryFinished(entry));
    if (entries.length === 0) return retryTimeout.cancel();
    retryTimeout.start(deliverEntries, SOS_RETRY_INTERVAL_MS);
    entries.forEach(deliverEntry);
  }

  return { deliverEntries };
}
