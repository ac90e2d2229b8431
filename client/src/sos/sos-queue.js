import { KEY_PREFIX } from 'redux-persist';
import { v4 as createUuid } from 'uuid';

import { cacheAlert, getAlertTimeMs, isAlertActive, localiseAlert } from '~/api/sos-alerts';
import { SOS_REPEAT_INTERVAL_MS } from '~/constants/sos';
import { updateSettings } from '~/redux/settings-slice';
import { addSosEntry, removeSosEntry, sosQueueSlice, updateSosEntry } from '~/redux/sos-queue-slice';
import { showToast } from '~/redux/toasts-slice';

import { getAccountEntries, getEntryStatus, isEntryFinished, isEntryUnsent } from './entry-status';
import { createPositionReporter } from './position-reporter';
import { createSosDelivery } from './sos-delivery';

/**
 * Returns true when a second hold would add nothing to `entry`. An older delivery does not count: it may have
 * been overlooked, or resolved while this device was offline.
 */
function isRepeatedHold(entry, nowMs) {
  if (isEntryUnsent(entry)) return true;
  return (
    entry.isFromThisDevice &&
    getEntryStatus(entry) === 'delivered' &&
    nowMs - getAlertTimeMs(entry.alert, 'receivedAt') < SOS_REPEAT_INTERVAL_MS
  );
}

/** Starts the queue of the user's own alerts. It works with no screen mounted. */
export function startSosQueue(runtime) {
  const { adapters, api, store, persistor, session, radio, locationSharing, i18n } = runtime;
  const { clock } = adapters;
  const { dispatch } = store;
  const getAccount = () => ({ userId: session.getSnapshot().userId, serverUrl: runtime.getServerUrl() });
  const getEntries = () => getAccountEntries(store.getState(), getAccount());

  const delivery = createSosDelivery({
    api,
    clock,
    dispatch,
    getEntries,
    onAlert(alert) {
      cacheAlert(runtime, alert);
      storeOwnAlert(alert);
    },
    onCancelExpired: () => dispatch(showToast({ message: i18n.t('sos.own.cancelExpired'), tone: 'warning' })),
  });
  const position = createPositionReporter({
    clock,
    locationSharing,
    getEntries,
    onFix: ({ id }, pendingFix) => changeEntry(id, { pendingFix }),
  });

  function storeOwnAlert(response) {
    const { id, orgId, channelKey, userId } = response;
    if (userId !== getAccount().userId) return;
    const alert = localiseAlert(response, clock.now());
    const entry = getEntries().find((other) => other.id === id);
    if (entry && alert.state === 'cancelled') {
      dispatch(removeSosEntry(id));
      dispatch(showToast({ message: i18n.t('sos.own.cancelled'), tone: 'success' }));
    } else if (entry && alert.version > (entry.alert?.version ?? 0)) {
      dispatch(updateSosEntry({ id, alert }));
      if (entry.isCancelPending) delivery.deliverEntries();
    } else if (!entry && isAlertActive(alert)) {
      // Sent from another device, or withdrawn here while a request was still on its way.
      dispatch(addSosEntry({ ...getAccount(), id, orgId, channelKey, createdAtMs: clock.now(), alert }));
      delivery.deliverEntries();
    }
  }

  async function confirmSavedEntries() {
    await persistor.flush();
    // redux-persist resolves `flush` after a failed write too.
    const storedText = await adapters.storage.getItem(KEY_PREFIX + sosQueueSlice.name).catch(() => null);
    for (const { id, isSaved } of getEntries()) {
      if (!isSaved && storedText?.includes(id)) dispatch(updateSosEntry({ id, isSaved: true }));
    }
  }

  function changeEntry(id, patch) {
    dispatch(updateSosEntry({ id, ...patch }));
    delivery.deliverEntries();
    // Its own write timer does not fire while an Android phone's screen is off.
    persistor.flush();
  }

  function resumeQueue() {
    delivery.deliverEntries();
    position.reportPosition();
    if (getEntries().some(({ isSaved }) => !isSaved)) confirmSavedEntries();
  }

  /** Queues an alert and sends it at once. It waits neither for the disk nor for a position. */
  function sendAlert({ orgId, channelKey = null }) {
    const entries = getEntries();
    if (entries.some((entry) => entry.orgId === orgId && isRepeatedHold(entry, clock.now()))) {
      dispatch(showToast({ message: i18n.t('sos.own.alreadyActive') }));
    } else {
      entries.filter(isEntryFinished).forEach(({ id }) => dispatch(removeSosEntry(id)));
      const fields = { id: createUuid(), orgId, channelKey, createdAtMs: clock.now() };
      dispatch(
        addSosEntry({
          ...getAccount(),
          ...fields,
          isFromThisDevice: true,
          pendingFix: position.getLatestFix(),
        }),
      );
    }
    resumeQueue();
    // Duty keeps the retries running with the screen off, and lets the sender hear the answer.
    dispatch(updateSettings({ onDuty: true }));
  }

  session.subscribe(resumeQueue);
  adapters.network.subscribe((isOnline) => isOnline && delivery.deliverEntries());
  adapters.appState.subscribe((isActive) => isActive && resumeQueue());
  radio.onEvent('connected', delivery.deliverEntries);
  radio.onEvent('sos.state', ({ alert }) => storeOwnAlert(alert));

  return {
    getEntries,
    sendAlert,
    /** Starts reading the position, so that it is known by the end of the hold. Sends nothing. */
    preparePosition: position.readPosition,
    reportPosition: position.reportPosition,
    cancelAlert: (id) => changeEntry(id, { isCancelPending: true }),
    setNote: (id, note) => changeEntry(id, { pendingNote: note }),
    retryAlert(id) {
      changeEntry(id, { refusalCode: null });
      position.reportPosition();
    },
    dismissAlert: (id) => dispatch(removeSosEntry(id)),
  };
}
