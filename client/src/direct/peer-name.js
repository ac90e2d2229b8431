import { getMembersQuery } from '~/api/members';

/** Resolves to the name of the other party of `call`. It never waits for a connection. */
export async function loadPeerName({ queryClient, api, i18n }, { orgId, peerId }) {
  const query = getMembersQuery(api, orgId);
  const findName = (members) => members?.find(({ userId }) => userId === peerId)?.displayName;
  return (
    findName(queryClient.getQueryData(query.queryKey)) ??
    findName(await query.queryFn().catch(() => [])) ??
    i18n.t('talk.unknownSpeaker')
  );
}
