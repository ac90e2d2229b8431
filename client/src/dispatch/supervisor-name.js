import { getMembersQuery } from '~/api/members';

/** Resolves to the name of `userId`, or to a neutral one when they have left or the list cannot be loaded. */
export async function loadSupervisorName({ queryClient, api, i18n }, { orgId, userId }) {
  const members = await queryClient
    .ensureQueryData({ ...getMembersQuery(api, orgId), retry: false })
    .catch(() => []);
  return (
    members.find((member) => member.userId === userId)?.displayName ?? i18n.t('dispatch.unknownSupervisor')
  );
}
