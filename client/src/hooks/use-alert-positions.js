import { useLiveFixes } from '~/hooks/use-live-fixes';
import { useOwnPosition } from '~/hooks/use-own-position';
import { useSession } from '~/hooks/use-session';
import { useSettings } from '~/hooks/use-settings';
import { createMemberEntry } from '~/location/member-status';
import { getAlertFix } from '~/sos/alert-fix';
import { getDistanceM } from '~/utils/geo';

/** Returns the newest `fix` of the sender of `alert`, and its `distanceM` from the user. Each can be null. */
export function useAlertPositions(alert, nowMs) {
  const { userId } = useSession();
  // The socket carries the shared fixes of the selected organisation only.
  const isSelected = useSettings().selectedOrgId === alert.orgId;
  const sharedFixes = useLiveFixes(alert.orgId, isSelected).data;
  const findSharedFix = (memberId) => sharedFixes?.find((sharedFix) => sharedFix.userId === memberId);
  const ownPosition = useOwnPosition([createMemberEntry({ userId }, findSharedFix(userId), nowMs)]);
  const fix = getAlertFix(alert, findSharedFix(alert.userId));

  return { fix, distanceM: fix && ownPosition && getDistanceM(ownPosition, fix) };
}
