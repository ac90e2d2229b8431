import { ROUTED_TOPIC } from '~/navigation/notification-routing';
import { BROADCAST_KEY } from '~/realtime/radio-state';
import { addMissedBroadcasts } from '~/redux/broadcasts-slice';

import { loadSupervisorName } from './supervisor-name';

/** Keeps the broadcasts that the user missed, and raises a notification for one in the background. */
export function startBroadcastNotices(runtime) {
  const { radio, store, session, adapters, i18n } = runtime;
  const getOrgId = () => store.getState().settings.selectedOrgId;
  const isOwnUser = (userId) => userId === session.getSnapshot().userId;

  async function notifyInBackground(type, senderId, buildText) {
    if (adapters.appState.isActive()) return;
    const orgId = getOrgId();
    const name = await loadSupervisorName(runtime, { orgId, userId: senderId });
    const data = { type, orgId };
    await adapters.notifications.show({ id: 'broadcast', topic: ROUTED_TOPIC, data, ...buildText(name) });
  }

  radio.onEvent('floor.granted', ({ channelKey, holderId }) => {
    if (channelKey !== BROADCAST_KEY || isOwnUser(holderId) || !radio.getSnapshot().isOnDuty) return;
    notifyInBackground('broadcast.live', holderId, (name) => ({
      title: i18n.t('broadcast.from', { name }),
      body: i18n.t('broadcast.notificationBody'),
    }));
  });

  // The device was connected but could not play: off duty, on a phone call, or with audio blocked.
  radio.onEvent('floor.released', ({ channelKey, holderId }) => {
    const [replay] = radio.getSnapshot().replays;
    if (channelKey !== BROADCAST_KEY || isOwnUser(holderId)) return;
    if (replay?.channelKey !== BROADCAST_KEY || !replay.isMissed) return;
    const { speakerId: senderId, grantedAt: startedAtMs, durationMs } = replay;
    store.dispatch(
      addMissedBroadcasts({ orgId: getOrgId(), broadcasts: [{ senderId, startedAtMs, durationMs }] }),
    );
  });

  radio.onEvent('broadcast.missed', (event) => {
    const broadcasts = event.broadcasts.map(({ senderId, startedAt, durationMs }) => ({
      senderId,
      startedAtMs: Date.parse(startedAt),
      durationMs,
    }));
    store.dispatch(addMissedBroadcasts({ orgId: getOrgId(), broadcasts }));
    notifyInBackground('broadcast.missed', broadcasts[0].senderId, (name) => ({
      title: i18n.t('broadcast.missed.title', { count: broadcasts.length }),
      body: i18n.t('broadcast.from', { name }),
    }));
  });
}
