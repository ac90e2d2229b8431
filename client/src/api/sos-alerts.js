import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '~/contexts/runtime-context';

import { useApiMutation } from './mutations';

/**
 * @typedef {import('./generated/schema').components['schemas']['SosAlertResponse'] & {clockOffsetMs: number}} SosAlert
 *   Adding `clockOffsetMs` to one of its times gives that time on this device's clock.
 */

const CURRENT_ALERTS_KEY = ['sos-alerts', 'current'];
const HISTORY_KEY = ['sos-alerts', 'history'];

/** Returns true until `alert` is resolved or cancelled. */
export const isAlertActive = (alert) => alert.closedAt === null;

/** Returns the time in `alert[field]` on this device's clock, in epoch milliseconds. */
export const getAlertTimeMs = (alert, field) => Date.parse(alert[field]) + alert.clockOffsetMs;

/** @returns {SosAlert} */
export const localiseAlert = (alert, nowMs) => ({
  ...alert,
  clockOffsetMs: nowMs - Date.parse(alert.serverTime),
});

/** Returns `alerts` with `updates`, newest alert first. An update never replaces a later version. */
function mergeAlerts(alerts, updates) {
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  for (const update of updates) {
    if (update.version > (alertsById.get(update.id)?.version ?? 0)) alertsById.set(update.id, update);
  }
  return [...alertsById.values()].sort((a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt));
}

/**
 * Returns the query options for the active alerts of all the user's organisations. Alerts that close stay in
 * the list, so that a late event cannot reopen them.
 */
export function getCurrentAlertsQuery({ api, queryClient, adapters }) {
  const getCachedAlerts = () => queryClient.getQueryData(CURRENT_ALERTS_KEY) ?? [];
  return {
    queryKey: CURRENT_ALERTS_KEY,
    structuralSharing: false,
    async queryFn() {
      const earlierAlerts = new Set(getCachedAlerts());
      const { items } = (await api.get('/me/sos-alerts')).data;
      // An event can overtake the response.
      const keptAlerts = getCachedAlerts().filter(
        (alert) => !earlierAlerts.has(alert) || !isAlertActive(alert),
      );
      return mergeAlerts(
        items.map((alert) => localiseAlert(alert, adapters.clock.now())),
        keptAlerts,
      );
    },
  };
}

/** Applies an alert from an event or a response to the cached lists. */
export function cacheAlert({ queryClient, adapters }, alert) {
  const update = localiseAlert(alert, adapters.clock.now());
  queryClient.setQueryData(CURRENT_ALERTS_KEY, (alerts = []) => mergeAlerts(alerts, [update]));
  if (!isAlertActive(alert)) queryClient.invalidateQueries({ queryKey: [...HISTORY_KEY, alert.orgId] });
}

/** Queries the organisation's closed alerts, newest first. */
export function useSosHistory(orgId) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [...HISTORY_KEY, orgId],
    queryFn: async () =>
      (await api.get(`/orgs/${orgId}/sos-alerts`)).data.items.filter((alert) => !isAlertActive(alert)),
  });
}

function useAlertMutation(sendRequest) {
  const runtime = useRuntime();
  return useApiMutation(async (api) => {
    const response = await sendRequest(api);
    cacheAlert(runtime, response.data);
    return response;
  });
}

/** Tells the sender, and everyone else, that the user has seen the alert. */
export function useAcknowledgeAlert({ orgId, id }) {
  return useAlertMutation((api) => api.post(`/orgs/${orgId}/sos-alerts/${id}/acknowledge`));
}

/** Closes an acknowledged alert. */
export function useResolveAlert({ orgId, id }) {
  return useAlertMutation((api) => api.post(`/orgs/${orgId}/sos-alerts/${id}/resolve`));
}
