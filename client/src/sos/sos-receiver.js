import { QueryObserver } from '@tanstack/react-query';

import { getOrganisationsQuery } from '~/api/organisations';
import { cacheAlert, getCurrentAlertsQuery, isAlertActive } from '~/api/sos-alerts';
import { SOS_POLL_INTERVAL_MS } from '~/constants/sos';
import { ROUTED_TOPIC } from '~/navigation/notification-routing';
import { showToast } from '~/redux/toasts-slice';
import { createEmitter } from '~/utils/emitter';
import { isSupervisor } from '~/utils/permissions';
import { createTimeout } from '~/utils/timeout';

/** A change to one of these can change which alerts the user may see. */
const ACCESS_RESOURCES = ['organisations', 'channels'];

const getNotificationId = (alert) => `sos.${alert.id}`;

/**
 * Follows the active alerts of all the user's organisations, sounds the alarm, and decides which alerts cover
 * the screen. The snapshot is `{alerts, presentedIds}`; the first of `presentedIds` is on top.
 */
export function startSosReceiver(runtime) {
  const { adapters, api, store, session, queryClient, radio, i18n } = runtime;
  const changes = createEmitter();
  const alertsQuery = getCurrentAlertsQuery(runtime);
  const organisationsQuery = getOrganisationsQuery(api);
  const pollTimeout = createTimeout(adapters.clock);
  let snapshot = { alerts: [], presentedIds: [] };
  let subscriptions = [];
  let stopAlarm = null;

  const isOwn = (alert) => alert.userId === session.getSnapshot().userId;
  const needsResponse = (alert) => alert.state === 'open' && !isOwn(alert);
  const getSenderName = (alert) => alert.sender.displayName ?? i18n.t('sos.unknownSender');

  function publishSnapshot(patch) {
    snapshot = { ...snapshot, ...patch };
    changes.emit();
  }

  function updateAlarm() {
    const organisations = queryClient.getQueryData(organisationsQuery.queryKey) ?? [];
    const supervisedIds = organisations.filter(isSupervisor).map(({ id }) => id);
    if (snapshot.alerts.some((alert) => needsResponse(alert) && supervisedIds.includes(alert.orgId))) {
      stopAlarm ??= radio.startAlarm('sos');
    } else {
      stopAlarm?.();
      stopAlarm = null;
    }
  }

  function announceAlert(alert) {
    if (!stopAlarm) {
      // One round of the alarm, which unlike a tone sounds with tones turned off.
      const stopRepeating = radio.startAlarm('sos');
      stopRepeating();
      adapters.haptics.play('warning');
    }
    if (adapters.appState.isActive()) return;
    adapters.notifications.show({
      id: getNotificationId(alert),
      topic: ROUTED_TOPIC,
      kind: 'alarm',
      title: i18n.t('sos.alert.notificationTitle', { name: getSenderName(alert) }),
      body: alert.note || alert.organisationName,
      data: { type: 'sos', orgId: alert.orgId },
    });
  }

  function announceClosure(alert) {
    const name = getSenderName(alert);
    const message =
      alert.state === 'cancelled'
        ? i18n.t('sos.alert.cancelledNotice', { name })
        : i18n.t('sos.alert.resolvedNotice', { name });
    store.dispatch(showToast({ message, tone: 'success' }));
  }

  function applyAlerts(cachedAlerts = []) {
    const previousAlerts = snapshot.alerts;
    const alerts = cachedAlerts.filter(isAlertActive);
    const findAlert = (list, alertId) => list.find(({ id }) => id === alertId);
    const newAlerts = alerts.filter((alert) => needsResponse(alert) && !findAlert(previousAlerts, alert.id));
    const keptIds = snapshot.presentedIds.filter((id) => findAlert(alerts, id));
    // A new alert takes over from one that has been answered, but never from one that the user is answering.
    const insertIndex = keptIds.length > 0 && findAlert(alerts, keptIds[0]).state === 'open' ? 1 : 0;
    keptIds.splice(insertIndex, 0, ...newAlerts.map(({ id }) => id));
    publishSnapshot({ alerts, presentedIds: keptIds });

    updateAlarm();
    newAlerts.forEach(announceAlert);
    for (const previous of previousAlerts.filter((alert) => !isOwn(alert))) {
      const current = findAlert(cachedAlerts, previous.id);
      if (current?.state !== previous.state) adapters.notifications.cancel(getNotificationId(previous));
      if (current && !isAlertActive(current)) announceClosure(current);
    }
  }

  function followSession() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    applyAlerts([]);
    if (session.getSnapshot().status !== 'signedIn') return;
    subscriptions = [
      new QueryObserver(queryClient, alertsQuery).subscribe(({ data }) => applyAlerts(data)),
      new QueryObserver(queryClient, organisationsQuery).subscribe(updateAlarm),
    ];
  }

  const refreshAlerts = () => queryClient.invalidateQueries({ queryKey: alertsQuery.queryKey });

  /** Without a socket, as behind a proxy that refuses one, the list is the only source of alerts. */
  function updatePolling() {
    const isNeeded =
      session.getSnapshot().status === 'signedIn' && radio.getSnapshot().connection !== 'online';
    if (!isNeeded) pollTimeout.cancel();
    else if (!pollTimeout.isPending()) pollTimeout.start(pollAlerts, SOS_POLL_INTERVAL_MS);
  }

  function pollAlerts() {
    refreshAlerts();
    updatePolling();
  }

  session.subscribe(followSession);
  session.subscribe(updatePolling);
  radio.subscribe(updatePolling);
  // A push shows no banner in the foreground, and the socket may be half-open.
  if (adapters.push.isSupported) adapters.push.onReceive(({ type }) => type === 'sos' && refreshAlerts());
  radio.onEvent('sos.state', ({ alert }) => cacheAlert(runtime, alert));
  radio.onEvent('resource.changed', ({ resource }) => ACCESS_RESOURCES.includes(resource) && refreshAlerts());
  // A new socket is sent the active alerts, but not the closure of those that were fetched before it opened.
  radio.onEvent('connected', () => snapshot.alerts.length > 0 && refreshAlerts());

  const getOtherIds = (alertId) => snapshot.presentedIds.filter((id) => id !== alertId);
  return {
    getSnapshot: () => snapshot,
    subscribe: changes.subscribe,
    presentAlert: (alertId) => publishSnapshot({ presentedIds: [alertId, ...getOtherIds(alertId)] }),
    /** Uncovers the screen. The alarm and the banner stay. */
    hideAlert: (alertId) => publishSnapshot({ presentedIds: getOtherIds(alertId) }),
    hideAlerts: () => publishSnapshot({ presentedIds: [] }),
  };
}
