import { useTranslation } from 'react-i18next';

import { useMember } from '~/api/members';

/** Returns how to show the other party of a call, who may belong to an organisation that is not selected. */
export function useCallPeer({ orgId, peerId }) {
  const { t } = useTranslation();
  const member = useMember(orgId, peerId);

  return {
    member,
    name: member?.displayName ?? t('talk.unknownSpeaker'),
    avatarProps: { userId: peerId, name: member?.displayName, photoUrl: member?.photoUrl },
  };
}
