import { isTransientError } from '~/api/api-error';
import { createEmitter } from '~/utils/emitter';
import { createTimeout } from '~/utils/timeout';

import { isOpen, mergeReport } from './calls';

export const SYNC_DELAY_MS = 2000;

/**
 * Keeps the user's calls in step with the server, across lost events, failed requests and reconnects.
 * `getInitialFields(directSession)` gives the local fields of a new call. `onChange` listeners receive `(call, previousCall)`.
 */
export function createCallTracker({ api, radio, clock, getUserId, getInitialFields }) {
  const changes = createEmitter();
  /** Closed calls stay until sign-out, so that a late report cannot reopen one. */
  const calls = new Map();
  const syncTimeouts = new Map();
  let serverOffsetMs = 0;

  function scheduleSync(id, delayMs) {
    if (!syncTimeouts.has(id)) syncTimeouts.set(id, createTimeout(clock));
    syncTimeouts.get(id).start(() => syncCall(id), delayMs);
  }

  function cancelSync(id) {
    syncTimeouts.get(id)?.cancel();
    syncTimeouts.delete(id);
  }

  function storeCall(call) {
    const previousCall = calls.get(call.id);
    if (call === previousCall) return;
    calls.set(call.id, call);
    changes.emit(call, previousCall);
  }

  function updateCall(id, patch) {
    if (calls.has(id)) storeCall({ ...calls.get(id), ...patch });
  }

  function forgetCall(id) {
    const previousCall = calls.get(id);
    cancelSync(id);
    calls.delete(id);
    changes.emit(undefined, previousCall);
  }

  /** Applies the server's `directSession`, and `localPatch` in the same change. */
  function applyReport(directSession, localPatch) {
    const userId = getUserId();
    // The response to a request of a user who has signed out since.
    if (![directSession.userA, directSession.userB].includes(userId)) return;
    const call = mergeReport(calls.get(directSession.id), directSession, { userId, serverOffsetMs });
    if (isOpen(call) && call.closeAction) scheduleSync(call.id, SYNC_DELAY_MS);
    // The server's timeout event is lost when the socket is, and the ring must still stop.
    else if (call.state === 'ringing')
      scheduleSync(call.id, Math.max(0, call.ringEndsAtMs - clock.now()) + SYNC_DELAY_MS);
    else cancelSync(call.id);
    const initialFields = calls.has(call.id) ? null : getInitialFields(directSession);
    storeCall(initialFields || localPatch ? { ...call, ...initialFields, ...localPatch } : call);
  }

  function sendSyncRequest({ id, closeAction }) {
    if (closeAction === 'decline') return api.post(`/direct-sessions/${id}/decline`);
    if (closeAction === 'end') return api.post(`/direct-sessions/${id}/end`);
    return api.get(`/direct-sessions/${id}`);
  }

  function handleSyncError(call, error) {
    if (error.code === 'direct_session_not_ringing') {
      updateCall(call.id, { closeAction: null });
      syncCall(call.id);
    } else if (!isTransientError(error) || hasRungOut(call)) {
      forgetCall(call.id);
    } else if (radio.getSnapshot().connection === 'online') {
      scheduleSync(call.id, SYNC_DELAY_MS);
    } else if (call.state === 'ringing') {
      scheduleSync(call.id, Math.max(SYNC_DELAY_MS, call.ringEndsAtMs - clock.now()));
    }
  }

  function hasRungOut({ state, closeAction, ringEndsAtMs }) {
    // A cancelled call may have been accepted meanwhile, so its request stays queued.
    return state === 'ringing' && closeAction !== 'end' && clock.now() >= ringEndsAtMs;
  }

  /** Sends the pending close request of the call `id`, or else reads its state. */
  async function syncCall(id) {
    const isTracked = () => calls.has(id) && isOpen(calls.get(id));
    if (!isTracked()) return;
    try {
      applyReport((await sendSyncRequest(calls.get(id))).data);
    } catch (error) {
      if (isTracked()) handleSyncError(calls.get(id), error);
    }
  }

  /** Hides the call at once, so that it can be left without a connection, and then tells the server. */
  async function closeCall(id, closeAction) {
    if (calls.has(id)) {
      updateCall(id, { closeAction });
      await syncCall(id);
    } else {
      // A notification's button outlives the process that knew the call. After a failure the call rings out.
      await sendSyncRequest({ id, closeAction }).then(
        ({ data }) => applyReport(data),
        () => {},
      );
    }
  }

  radio.onEvent('direct.state', ({ session }) => applyReport(session));
  radio.onEvent('ready', ({ serverTime = clock.now() }) => {
    serverOffsetMs = serverTime - clock.now();
    // The server resends open sessions, but says nothing about those that closed during the outage.
    [...calls.keys()].forEach(syncCall);
  });

  return {
    getCalls: () => [...calls.values()],
    getCall: (id) => calls.get(id),
    onChange: changes.subscribe,
    applyReport,
    updateCall,
    syncCall,
    closeCall,
    forgetCalls: () => [...calls.keys()].forEach(forgetCall),
  };
}
