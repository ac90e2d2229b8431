import { useLiveFixes } from '~/hooks/use-live-fixes';
import { useSettings } from '~/hooks/use-settings';
import { getAlertFix } from '~/sos/alert-fix';

/** Returns the newest known position of the sender of `alert`, or null. */
export function useAlertFix(alert) {
  // The socket carries the shared fixes of the selected organisation only.
  const isSelected = useSettings().selectedOrgId === alert.orgId;
  const sharedFixes = useLiveFixes(alert.orgId, isSelected).data;
  return getAlertFix(
    alert,
    sharedFixes?.find(({ userId }) => userId === alert.userId),
  );
}
