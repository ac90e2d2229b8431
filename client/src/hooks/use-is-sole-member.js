import { useMembers } from '~/api/members';
import { useOrganisation } from '~/api/organisations';

/** Returns whether the user is the organisation's only member, and therefore its owner. */
export function useIsSoleMember() {
  return useMembers(useOrganisation().id).data?.length === 1;
}
