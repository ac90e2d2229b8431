import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { useSetting } from '~/hooks/use-setting';
import { isPremium } from '~/utils/permissions';

export const MAX_SCAN_CHANNEL_COUNT = 4;

/**
 * Returns the channels that can be scanned and the ids of those that are. A saved id does not count on the
 * free plan, or once its channel is deleted or no longer a dispatch channel.
 */
export function useScan() {
  const organisation = useOrganisation();
  const [savedIds, setScannedIds] = useSetting('scanChannelIds');
  const dispatchChannels = useChannels(organisation.id).data?.filter(({ isDispatch }) => isDispatch) ?? [];
  const scannedIds = isPremium(organisation)
    ? dispatchChannels.map(({ id }) => id).filter((id) => savedIds.includes(id))
    : [];
  return { dispatchChannels, scannedIds, setScannedIds };
}
