import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './actions';

const MAX_MISSED_COUNT = 20;

/** Missed broadcasts by organisation id, newest first. The server reports each only once. */
export const broadcastsSlice = createSlice({
  name: 'broadcasts',
  initialState: { missedByOrgId: {} },
  reducers: {
    addMissedBroadcasts({ missedByOrgId }, { payload: { orgId, broadcasts } }) {
      // A broadcast that arrived off duty is already here, with its audio, when the server reports it.
      const known = missedByOrgId[orgId] ?? [];
      const added = broadcasts.filter(
        ({ startedAtMs }) => !known.some((other) => other.startedAtMs === startedAtMs),
      );
      missedByOrgId[orgId] = [...added, ...known].slice(0, MAX_MISSED_COUNT);
    },
    dismissMissedBroadcasts({ missedByOrgId }, { payload: orgId }) {
      missedByOrgId[orgId]?.forEach((broadcast) => {
        broadcast.isDismissed = true;
      });
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({ missedByOrgId: {} })),
});

export const { addMissedBroadcasts, dismissMissedBroadcasts } = broadcastsSlice.actions;
