import { ROUTED_TOPIC } from '~/navigation/notification-routing';

import { findVisibleEntry, getEntryStatus, isEntryUnsent } from './entry-status';
import { getEntryText } from './entry-text';

const NOTIFICATION_ID = 'sos.own';
const HAPTICS_BY_STATUS = {
  queued: 'error',
  delivered: 'granted',
  acknowledged: 'warning',
  refused: 'error',
};

/** Tells the sender of each change of status by touch, and by a notification when the app is not visible. */
export function startSenderFeedback({ adapters, store, session, i18n }, queue) {
  const { appState, haptics, notifications } = adapters;
  let currentEntry = null;

  function announceText({ title, detail }, { orgId, hapticKind }) {
    if (hapticKind) haptics.play(hapticKind);
    // An earlier notification would now state a wrong status.
    if (appState.isActive()) return notifications.cancel(NOTIFICATION_ID);
    notifications.show({
      id: NOTIFICATION_ID,
      topic: ROUTED_TOPIC,
      kind: 'alarm',
      title,
      body: detail,
      data: { type: 'sos', orgId },
    });
  }

  function announceStatus() {
    const previousEntry = currentEntry;
    currentEntry = findVisibleEntry(queue.getEntries());
    if (!previousEntry) return;
    const { id, orgId } = previousEntry;

    if (currentEntry?.id === id) {
      const status = getEntryStatus(currentEntry);
      if (status !== getEntryStatus(previousEntry))
        announceText(getEntryText(currentEntry, i18n.t), { orgId, hapticKind: HAPTICS_BY_STATUS[status] });
    } else if (session.getSnapshot().status === 'signedOut' && isEntryUnsent(previousEntry)) {
      const text = { title: i18n.t('sos.own.refused'), detail: i18n.t('sos.own.signedOut') };
      announceText(text, { orgId, hapticKind: 'error' });
    } else {
      notifications.cancel(NOTIFICATION_ID);
    }
  }

  store.subscribe(announceStatus);
  session.subscribe(announceStatus);
}
