import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';

/** Returns the name of the channel `channelKey`, or undefined for any other key. */
export function useChannelName(channelKey) {
  return useChannels(useOrganisation().id).data?.find(({ id }) => id === channelKey)?.name;
}
