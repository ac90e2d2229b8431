import { useSelector } from 'react-redux';

import { useSession } from '~/hooks/use-session';
import { getServerUrl } from '~/redux/settings-slice';
import { findVisibleEntry, getAccountEntries } from '~/sos/entry-status';

/** Returns the queue entry of the user's own alert, or null. */
export function useOwnSos() {
  const { userId } = useSession();
  return useSelector((state) =>
    findVisibleEntry(getAccountEntries(state, { userId, serverUrl: getServerUrl(state) })),
  );
}
