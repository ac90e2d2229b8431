import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './actions';

const DEVICE_DEFAULTS = {
  serverUrl: null,
  theme: 'system',
  language: null,
  talkMode: 'hold',
  dataSaver: false,
  tonesOn: true,
  hapticsOn: true,
  audioRoute: 'speaker',
  microphoneId: null,
  pttKeyCode: null,
  pttKeyName: null,
  pttBroadcast: null,
  bleButton: null,
  lockedScreenTalk: false,
  hasRequestedNotifications: false,
  shareIntervalSec: 15,
  pendingInviteCode: null,
};

// Consent to share a location is given to one organisation, so it does not carry over to the next.
const ORGANISATION_DEFAULTS = { sharingOn: false, scanChannelIds: [] };

const USER_DEFAULTS = { ...ORGANISATION_DEFAULTS, onDuty: true, selectedOrgId: null, selectedChannelIds: {} };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { ...DEVICE_DEFAULTS, ...USER_DEFAULTS },
  reducers: {
    updateSettings: (settings, { payload: patch }) => ({ ...settings, ...patch }),
    selectOrganisation: (settings, { payload: orgId }) =>
      orgId === settings.selectedOrgId
        ? settings
        : { ...settings, ...ORGANISATION_DEFAULTS, selectedOrgId: orgId },
    selectChannel(settings, { payload: { orgId, channelId } }) {
      settings.selectedChannelIds[orgId] = channelId;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (settings) => ({ ...settings, ...USER_DEFAULTS })),
});

export const { updateSettings, selectOrganisation, selectChannel } = settingsSlice.actions;

/** Returns the selected channel's id in the selected organisation, or null. */
export function getSelectedChannelId({ settings }) {
  return settings.selectedChannelIds[settings.selectedOrgId] ?? null;
}
