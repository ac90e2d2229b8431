import { useMemo, useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Returns the open and acknowledged alerts of `orgId`, or of every organisation, newest first. */
export function useSosAlerts(orgId) {
  const { receiver } = useRuntime().sos;
  const alerts = useSyncExternalStore(receiver.subscribe, () => receiver.getSnapshot().alerts);
  return useMemo(() => alerts.filter((alert) => !orgId || alert.orgId === orgId), [alerts, orgId]);
}
