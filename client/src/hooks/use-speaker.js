import { useTranslation } from 'react-i18next';

import { useMember } from '~/api/members';
import { useOrganisation } from '~/api/organisations';

/** Returns how to show the member `userId`. A removed or deleted member gets a neutral name. */
export function useSpeaker(userId) {
  const { t } = useTranslation();
  const member = useMember(useOrganisation().id, userId);

  return {
    name: member?.displayName ?? t('talk.unknownSpeaker'),
    callsign: member?.callsign,
    avatarProps: { userId, name: member?.displayName, photoUrl: member?.photoUrl },
  };
}
