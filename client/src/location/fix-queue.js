const INDEX_KEY = 'locationQueue';
export const MAX_SEGMENT_FIX_COUNT = 100;
/** 10,000 fixes: 14 hours at the 5 s interval, and about 1.5 MB of Android's 6 MB AsyncStorage. */
export const MAX_SEGMENT_COUNT = 100;

/**
 * @typedef {{userId: string, orgId: string}} Owner
 * @typedef {Owner & {id: number, fixes: object[], stoppedAtMs: number | null}} Segment One upload batch.
 */

const getSegmentKey = (segmentId) => `${INDEX_KEY}:${segmentId}`;
const isOwnedBy = (segment, { userId, orgId }) => segment.userId === userId && segment.orgId === orgId;

/**
 * Opens the queue of fixes that the server has not acknowledged. It is stored in segments, so that appending
 * to a long backlog rewrites a few kilobytes only. When it is full, the oldest segment is dropped.
 */
export async function openFixQueue({ storage, reportError }) {
  let segments = await readSegments().catch((error) => {
    reportError(error);
    return [];
  });
  let nextSegmentId = (segments.at(-1)?.id ?? 0) + 1;
  let pendingWrite = Promise.resolve();

  async function readSegments() {
    const segmentIds = JSON.parse(await storage.getItem(INDEX_KEY)) ?? [];
    const values = await Promise.all(segmentIds.map((id) => storage.getItem(getSegmentKey(id))));
    return values.filter(Boolean).map((value) => JSON.parse(value));
  }

  // The index is written before new segments and after deletions, so a kill between two writes leaves at
  // most an id without a segment, never a segment that nothing would delete.
  async function writeChanges(previous, next) {
    const nextIds = next.map(({ id }) => id);
    const removed = previous.filter(({ id }) => !nextIds.includes(id));
    for (const { id } of removed) await storage.removeItem(getSegmentKey(id));
    if (removed.length > 0 || next.length !== previous.length) {
      await storage.setItem(INDEX_KEY, JSON.stringify(nextIds));
    }
    for (const segment of next.filter((candidate) => !previous.includes(candidate))) {
      await storage.setItem(getSegmentKey(segment.id), JSON.stringify(segment));
    }
  }

  function replaceSegments(next) {
    const previous = segments;
    segments = next;
    // A full disk must not stop live sharing: the segments stay in memory.
    pendingWrite = pendingWrite.then(() => writeChanges(previous, next)).catch(reportError);
    return pendingWrite;
  }

  function updateOpenSegment(current, owner, update) {
    const last = current.at(-1);
    if (last && isOwnedBy(last, owner) && last.fixes.length < MAX_SEGMENT_FIX_COUNT) {
      return [...current.slice(0, -1), update(last)];
    }
    const created = { ...owner, id: nextSegmentId++, fixes: [], stoppedAtMs: null };
    return [...current, update(created)].slice(-MAX_SEGMENT_COUNT);
  }

  return {
    /** Resolves once `fixes` are on disk. */
    appendFixes(owner, fixes) {
      let next = segments;
      for (const fix of fixes) {
        next = updateOpenSegment(next, owner, (segment) => ({ ...segment, fixes: [...segment.fixes, fix] }));
      }
      return replaceSegments(next);
    },

    /** Queues the notice that `owner` stopped sharing at `stoppedAtMs`. */
    appendStop(owner, stoppedAtMs) {
      return replaceSegments(updateOpenSegment(segments, owner, (segment) => ({ ...segment, stoppedAtMs })));
    },

    /** @returns {Segment | undefined} */
    getNewestSegment(userId) {
      return segments.filter((segment) => segment.userId === userId).at(-1);
    },

    /** Removes the contents of `uploaded`, and keeps what was appended to that segment during the upload. */
    acknowledgeSegment(uploaded) {
      return replaceSegments(
        segments.flatMap((segment) => {
          if (segment.id !== uploaded.id) return [segment];
          const fixes = segment.fixes.slice(uploaded.fixes.length);
          const stoppedAtMs = segment.stoppedAtMs === uploaded.stoppedAtMs ? null : segment.stoppedAtMs;
          return fixes.length > 0 || stoppedAtMs !== null ? [{ ...segment, fixes, stoppedAtMs }] : [];
        }),
      );
    },

    /** Erases the segments for which `predicate` returns true. */
    removeSegments(predicate) {
      return replaceSegments(segments.filter((segment) => !predicate(segment)));
    },
  };
}
