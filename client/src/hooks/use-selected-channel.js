import { useSelector } from 'react-redux';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { getSelectedChannelId } from '~/redux/settings-slice';

/** Returns the selected channel, or undefined while the list loads and when none is selected. */
export function useSelectedChannel() {
  const channelId = useSelector(getSelectedChannelId);
  return useChannels(useOrganisation().id).data?.find((channel) => channel.id === channelId);
}
