import { ROUTED_TOPIC } from '~/navigation/notification-routing';

import { findVisibleEntry, getEntryStatus } from './entry-status';
import { getEntryText } from './entry-text';

const NOTIFICATION_ID = 'sos.own';
const HAPTICS_BY_STATUS = { delivered: 'granted', acknowledged: 'warning', refused: 'error' };

/** Tells the sender of each change of status by touch, and by a notification when the app is not visible. */
export function startSenderFeedback({ adapters, store, session, i18n }, queue) {
  const { appState, haptics, notifications } = adapters;
  let previous = { id: null, status: null };

  function announceStatus() {
    const entry = findVisibleEntry(queue.getEntries());
    const current = { id: entry?.id ?? null, status: entry && getEntryStatus(entry) };
    const isChange = current.id === previous.id && current.status !== previous.status;
    if (previous.id && !entry) notifications.cancel(NOTIFICATION_ID);
    previous = current;
    if (!isChange) return;

    if (current.status in HAPTICS_BY_STATUS) haptics.play(HAPTICS_BY_STATUS[current.status]);
    if (appState.isActive()) return;
    const { title, detail } = getEntryText(entry, i18n.t);
    const data = { type: 'sos', orgId: entry.orgId };
    notifications.show({
      id: NOTIFICATION_ID,
      topic: ROUTED_TOPIC,
      kind: 'alarm',
      title,
      body: detail,
      data,
    });
  }

  store.subscribe(announceStatus);
  session.subscribe(announceStatus);
}
