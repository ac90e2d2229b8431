import { getSelectedChannelId } from '~/redux/settings-slice';

import { createRadio } from './radio';
import { BROADCAST_KEY } from './radio-state';

function getEndpoint({ session, store, getServerUrl }) {
  const { userId } = session.getSnapshot();
  const { selectedOrgId } = store.getState().settings;
  if (!userId || !selectedOrgId) return null;
  const url = `${getServerUrl().replace(/^http/i, 'ws')}/ws?orgId=${encodeURIComponent(selectedOrgId)}`;
  return { id: `${userId} ${url}`, url, getToken: session.getToken };
}

/** @returns {import('./radio').RadioConfig} */
function getConfig(runtime) {
  const state = runtime.store.getState();
  const { scanChannelIds, onDuty, talkMode, dataSaver, tonesOn, hapticsOn } = state.settings;
  return {
    endpoint: getEndpoint(runtime),
    selectedChannelKey: getSelectedChannelId(state),
    scanChannelKeys: scanChannelIds,
    onDuty,
    talkMode,
    dataSaver,
    tonesOn,
    hapticsOn,
  };
}

/** Creates the radio, and keeps it in step with the session, the settings and the query cache. */
export function startRadio(runtime) {
  const { adapters, store, session, queryClient } = runtime;
  const radio = createRadio(adapters);
  const applyConfig = () => radio.configure(getConfig(runtime));
  const invalidateResource = (...queryKey) => queryClient.invalidateQueries({ queryKey });

  store.subscribe(applyConfig);
  session.subscribe(applyConfig);
  radio.onEvent('resource.changed', ({ resource }) => invalidateResource(resource));
  radio.onEvent('transmission.logged', ({ channelKey }) =>
    // Every channel's log lists the broadcasts.
    channelKey === BROADCAST_KEY
      ? invalidateResource('transmissions')
      : invalidateResource('transmissions', channelKey),
  );
  // No event reported what changed while the socket was closed or the channel was not joined.
  radio.onEvent('connected', ({ isReconnect }) => isReconnect && queryClient.invalidateQueries());
  radio.onEvent('joined', ({ channelKey }) => invalidateResource('transmissions', channelKey));
  // Fresh lists deselect the organisation or the channel that the user has lost.
  radio.onEvent('rejected', ({ reason }) =>
    reason === 'invalidSession' ? session.expire() : invalidateResource('organisations'),
  );
  radio.onEvent('error', ({ code }) => code === 'channel_not_found' && invalidateResource('channels'));
  return radio;
}
