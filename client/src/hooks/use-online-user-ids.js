import { useMemo } from 'react';

import { useRadio } from './use-radio';
import { useRadioTopic } from './use-radio-topic';

/** Returns the Set of the organisation's online user ids, or null until the server has reported them. */
export function useOnlineUserIds() {
  useRadioTopic('overview');
  const onlineMembers = useRadio((snapshot) => snapshot.onlineMembers);
  return useMemo(() => onlineMembers && new Set(onlineMembers.map(({ userId }) => userId)), [onlineMembers]);
}
