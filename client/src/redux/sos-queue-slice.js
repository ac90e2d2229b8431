import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} SosEntry One of the user's own alerts, from the end of the hold until it is dismissed.
 * @property {string} id The alert's UUID.
 * @property {string} userId With `serverUrl`, the only account that may send or see it.
 * @property {string} serverUrl
 * @property {string} orgId
 * @property {string | null} channelKey
 * @property {number} createdAtMs
 * @property {boolean} isFromThisDevice
 * @property {boolean} isSaved The entry has been read back from the disk.
 * @property {number} failureCount Failed requests since the last answer.
 * @property {object | null} alert The server's latest version; null until the server has the alert.
 * @property {object | null} pendingFix
 * @property {string | null} pendingNote
 * @property {boolean} isCancelPending
 * @property {string | null} refusalCode The error code of a refusal that no retry can overcome.
 */

const ENTRY_DEFAULTS = {
  isFromThisDevice: false,
  isSaved: false,
  failureCount: 0,
  alert: null,
  pendingFix: null,
  pendingNote: null,
  isCancelPending: false,
  refusalCode: null,
};

// Entries outlive the session, so that a sign-out or an expiry loses no alert.
export const sosQueueSlice = createSlice({
  name: 'sosQueue',
  initialState: { entries: [] },
  reducers: {
    addSosEntry({ entries }, { payload }) {
      entries.push({ ...ENTRY_DEFAULTS, ...payload });
    },
    updateSosEntry({ entries }, { payload: patch }) {
      const entry = entries.find(({ id }) => id === patch.id);
      if (entry) Object.assign(entry, patch);
    },
    removeSosEntry(queue, { payload: entryId }) {
      queue.entries = queue.entries.filter(({ id }) => id !== entryId);
    },
    removeUserSosEntries(queue, { payload: userId }) {
      queue.entries = queue.entries.filter((entry) => entry.userId !== userId);
    },
  },
});

export const { addSosEntry, updateSosEntry, removeSosEntry, removeUserSosEntries } = sosQueueSlice.actions;
