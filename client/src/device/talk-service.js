import { updateSettings } from '~/redux/settings-slice';
import { createSerialQueue } from '~/utils/serial-queue';

import { isOnDuty } from './is-on-duty';
import { getTalkServiceText } from './talk-service-text';

const NOTIFICATION_TOPIC = 'talkService';
const OFF_DUTY_ACTION_ID = 'offDuty';

/** Runs the platform's background service while the user is on duty. */
export function startTalkService(runtime) {
  const { adapters, store, radio, queryClient, i18n } = runtime;
  const { talkService, notifications, appState, ble } = adapters;
  if (!talkService.isSupported) return;
  const enqueueTask = createSerialQueue();
  let capabilities = null;
  let appliedJson = null;
  let isUpdateQueued = false;

  async function readCapabilities() {
    const { bleButton, lockedScreenTalk } = store.getState().settings;
    return {
      usesMicrophone: radio.getSnapshot().microphonePermission === 'granted',
      usesBluetooth: bleButton !== null && (await ble.hasConnectPermission()),
      keepsMicrophoneOpen: lockedScreenTalk,
    };
  }

  function requestNotificationsOnce() {
    if (store.getState().settings.hasRequestedNotifications) return;
    store.dispatch(updateSettings({ hasRequestedNotifications: true }));
    notifications.requestPermission().then(() => {
      // A notification that was posted before the permission was granted stays hidden.
      appliedJson = null;
      scheduleUpdate();
    });
  }

  async function applyState() {
    if (!isOnDuty(radio)) {
      if (capabilities) await talkService.stop();
      capabilities = null;
      appliedJson = null;
      return;
    }
    // Both platforms refuse to start the service, or to add the microphone to it, from the background.
    if (appState.isActive()) capabilities = await readCapabilities();
    if (!capabilities) return;

    const state = {
      ...capabilities,
      ...getTalkServiceText(runtime),
      topic: NOTIFICATION_TOPIC,
      kindName: i18n.t('device.notificationKinds.service'),
      action: { id: OFF_DUTY_ACTION_ID, label: i18n.t('device.service.offDuty') },
    };
    if (JSON.stringify(state) === appliedJson) return;
    await talkService.update(state);
    appliedJson = JSON.stringify(state);
    requestNotificationsOnce();
  }

  function scheduleUpdate() {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    enqueueTask(() => {
      isUpdateQueued = false;
      return applyState();
      // The next change, at the latest the return to the foreground, tries again.
    }).catch((error) => adapters.crashReporter.reportError('Updating the talk service', error));
  }

  notifications.onPress(NOTIFICATION_TOPIC, ({ actionId }) => {
    if (actionId === OFF_DUTY_ACTION_ID) store.dispatch(updateSettings({ onDuty: false }));
  });
  store.subscribe(scheduleUpdate);
  radio.subscribe(scheduleUpdate);
  appState.subscribe(scheduleUpdate);
  queryClient.getQueryCache().subscribe(scheduleUpdate);
}
