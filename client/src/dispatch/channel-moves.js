import { getChannelsQuery } from '~/api/channels';
import { ROUTED_TOPIC } from '~/navigation/notification-routing';
import { getSelectedChannelId, selectChannel } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';

import { loadSupervisorName } from './supervisor-name';

/** Applies a supervisor's "Move to channel" once no transmission is in progress, and says who made it. */
export function startChannelMoves(runtime) {
  const { radio, store, queryClient, api, adapters, i18n, sos } = runtime;
  /** `message` is set once the names have loaded. */
  let pendingMove = null;

  // Access may have been granted just before the move, so the cached list can lack the channel.
  async function loadChannelName({ orgId, channelId }) {
    const query = { ...getChannelsQuery(api, orgId), staleTime: 0, retry: false };
    const channels = await queryClient
      .fetchQuery(query)
      .catch(() => queryClient.getQueryData(query.queryKey));
    return channels?.find(({ id }) => id === channelId)?.name ?? i18n.t('dispatch.move.otherChannel');
  }

  function announceMove({ orgId, message }) {
    if (store.getState().settings.onDuty) radio.playTone('moved');
    if (adapters.appState.isActive()) {
      store.dispatch(showToast({ message }));
    } else {
      const data = { type: 'channel.moved', orgId };
      adapters.notifications.show({ id: 'channel-move', topic: ROUTED_TOPIC, title: message, data });
    }
  }

  function applyPendingMove() {
    const { connection, transmit } = radio.getSnapshot();
    // The server repeats an unacknowledged move at the next connect.
    if (connection !== 'online') pendingMove = null;
    if (!pendingMove?.message || transmit.phase !== 'idle') return;
    // A change of screen would end a hold on the SOS button.
    if (sos.hold.getStartTimeMs() !== null) return;
    const { orgId, channelId, message } = pendingMove;
    pendingMove = null;
    if (getSelectedChannelId(store.getState()) !== channelId) {
      store.dispatch(selectChannel({ orgId, channelId }));
      announceMove({ orgId, message });
    }
    radio.sendEvent({ type: 'move.ack', channelKey: channelId });
  }

  radio.onEvent('channel.moved', async ({ channelKey, movedBy }) => {
    const move = { orgId: store.getState().settings.selectedOrgId, channelId: channelKey };
    pendingMove = move;
    const [name, channel] = await Promise.all([
      loadSupervisorName(runtime, { orgId: move.orgId, userId: movedBy }),
      loadChannelName(move),
    ]);
    move.message = i18n.t('dispatch.move.movedBy', { name, channel });
    applyPendingMove();
  });
  radio.subscribe(applyPendingMove);
  sos.hold.subscribe(applyPendingMove);
}
