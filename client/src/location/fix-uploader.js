import { createTimeout } from '~/utils/timeout';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 4000;
export const UPLOAD_RETRY_DELAY_MS = 15_000;
const MAX_SOCKET_FIX_COUNT = 2;

/** The server will never accept this batch. */
const PERMANENT_FAILURE_STATUSES = new Set([400, 403, 404, 413, 422]);

const toIsoString = (timeMs) => new Date(timeMs).toISOString();

function createBatch({ fixes, stoppedAtMs }, nowMs) {
  return {
    fixes: fixes.map(({ recordedAtMs, ...fix }) => ({ ...fix, recordedAt: toIsoString(recordedAtMs) })),
    sharingStoppedAt: stoppedAtMs === null ? null : toIsoString(stoppedAtMs),
    // The server compares this with its own clock to correct the times above.
    sentAt: toIsoString(nowMs),
  };
}

/**
 * Returns a function that empties `queue`, newest segment first, and resolves when that is done or has failed.
 * A segment travels over the open socket, or over HTTP when no acknowledgement comes; the server ignores
 * duplicates.
 */
export function createFixUploader({ queue, api, radio, session, clock, getConnectedOrgId, onMembershipEnd }) {
  let runningUpload = null;
  const retryTimeout = createTimeout(clock);
  let lastRequestNumber = 0;

  function sendOverSocket(batch) {
    const requestId = `loc-${++lastRequestNumber}`;
    return new Promise((resolve) => {
      const timerId = clock.setTimeout(() => finishRequest(false), ACKNOWLEDGEMENT_TIMEOUT_MS);
      const unsubscribe = radio.onEvent(
        'loc.ack',
        (event) => event.requestId === requestId && finishRequest(true),
      );
      function finishRequest(isAcknowledged) {
        clock.clearTimeout(timerId);
        unsubscribe();
        resolve(isAcknowledged);
      }
      if (!radio.sendEvent({ type: 'loc', requestId, ...batch })) finishRequest(false);
    });
  }

  async function uploadSegment(segment) {
    const { orgId, userId } = segment;
    // A backlog goes over HTTP, where it cannot queue in front of speech.
    const isLive = orgId === getConnectedOrgId() && segment.fixes.length <= MAX_SOCKET_FIX_COUNT;
    if (isLive && (await sendOverSocket(createBatch(segment, clock.now())))) return;
    if (session.getSnapshot().userId !== userId) return;
    try {
      await api.post(`/orgs/${orgId}/locations`, createBatch(segment, clock.now()));
    } catch (error) {
      if (error.code === 'not_a_member') await onMembershipEnd(orgId);
      else if (!PERMANENT_FAILURE_STATUSES.has(error.status)) throw error;
    }
  }

  async function emptyQueue() {
    retryTimeout.cancel();
    const getNextSegment = () => queue.getNewestSegment(session.getSnapshot().userId);
    try {
      for (let segment = getNextSegment(); segment; segment = getNextSegment()) {
        await uploadSegment(segment);
        await queue.acknowledgeSegment(segment);
      }
    } catch {
      retryTimeout.start(uploadQueuedFixes, UPLOAD_RETRY_DELAY_MS);
    }
  }

  function uploadQueuedFixes() {
    runningUpload ??= emptyQueue().finally(() => (runningUpload = null));
    return runningUpload;
  }

  return uploadQueuedFixes;
}
