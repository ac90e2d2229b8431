import { createSerialQueue } from '~/utils/serial-queue';

import { loadPeerName } from './peer-name';

const NOTIFICATION_ID = 'direct.ringing';
const NOTIFICATION_TOPIC = 'direct';

function getAlarmName({ incoming, outgoing }, isOnDuty) {
  if (!isOnDuty) return null;
  if (incoming && !incoming.isMinimised && !incoming.isAccepting)
    return incoming.kind === 'adminCall' ? 'adminRing' : 'ring';
  return outgoing?.isLocal ? 'ringback' : null;
}

/** Sounds the ring, and shows a notification with Accept and Decline while the app is in the background. */
export function startRinger(runtime, directTalk) {
  const { adapters, store, radio, i18n } = runtime;
  const { notifications, appState } = adapters;
  const enqueueTask = createSerialQueue();
  let alarm = { name: null, stop: null };
  let notifiedId = null;

  async function showNotification(call) {
    const name = await loadPeerName(runtime, call);
    if (notifiedId !== call.id) return;
    await notifications.show({
      id: NOTIFICATION_ID,
      topic: NOTIFICATION_TOPIC,
      kind: 'call',
      title: name,
      body:
        call.kind === 'adminCall' ? i18n.t('direct.incoming.adminCall') : i18n.t('direct.incoming.direct'),
      data: { sessionId: call.id },
      actions: [
        { id: 'decline', label: i18n.t('direct.decline') },
        { id: 'accept', label: i18n.t('direct.accept'), opensApp: true },
      ],
    });
  }

  function updateRing() {
    const snapshot = directTalk.getSnapshot();
    const { onDuty } = store.getState().settings;
    const name = getAlarmName(snapshot, onDuty);
    if (name !== alarm.name) {
      alarm.stop?.();
      alarm = { name, stop: name && radio.startAlarm(name) };
    }

    const call = onDuty && !appState.isActive() ? snapshot.incoming : null;
    if ((call?.id ?? null) === notifiedId) return;
    notifiedId = call?.id ?? null;
    enqueueTask(() => (call ? showNotification(call) : notifications.cancel(NOTIFICATION_ID))).catch(
      (error) => adapters.crashReporter.reportError('Updating the call notification', error),
    );
  }

  async function handlePress({ actionId, data: { sessionId } }) {
    // The press may have launched the app.
    await runtime.ready;
    if (actionId === 'accept') directTalk.acceptCall(sessionId);
    else if (actionId === 'decline') directTalk.declineCall(sessionId);
    else directTalk.setMinimised(sessionId, false);
    notifications.cancel(NOTIFICATION_ID);
  }

  directTalk.subscribe(updateRing);
  store.subscribe(updateRing);
  appState.subscribe(updateRing);
  notifications.onPress(NOTIFICATION_TOPIC, handlePress);
}
