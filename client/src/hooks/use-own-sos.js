import { useSelector } from 'react-redux';

import { useRuntime } from '~/contexts/runtime-context';
import { useSession } from '~/hooks/use-session';
import { findVisibleEntry, getAccountEntries } from '~/sos/entry-status';

/** Returns the queue entry of the user's own alert, or null. */
export function useOwnSos() {
  const { getServerUrl } = useRuntime();
  const { userId } = useSession();
  return useSelector((state) =>
    findVisibleEntry(getAccountEntries(state, { userId, serverUrl: getServerUrl() })),
  );
}
