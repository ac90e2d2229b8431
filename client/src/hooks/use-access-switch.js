import { useChannelMembers } from '~/api/channel-members';
import { useSetChannelAccess } from '~/api/channels';
import { isSupervisor } from '~/utils/permissions';

import { useErrorToast } from './use-error-toast';

/** The state of a switch for the access of `member` to the private `channel`. */
export function useAccessSwitch(channel, member) {
  const showErrorToast = useErrorToast();
  const { data: channelMembers } = useChannelMembers(channel.id);
  const setAccess = useSetChannelAccess(channel.id, member.userId);
  const isPermanent = isSupervisor(member) || channel.createdBy === member.userId;
  const hasSavedAccess =
    isPermanent || Boolean(channelMembers?.some(({ userId }) => userId === member.userId));

  return {
    isPermanent,
    isDisabled: isPermanent || !channelMembers,
    hasAccess: setAccess.isPending ? setAccess.variables : hasSavedAccess,
    setHasAccess: (hasAccess) => setAccess.mutate(hasAccess, { onError: showErrorToast }),
  };
}
