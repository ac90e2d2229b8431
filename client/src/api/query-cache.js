import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { isTransientError } from './api-error';

/** The lists that a cold start without a network shows. Locations and invites stay off the disk. */
const PERSISTED_RESOURCES = [
  'me',
  'organisations',
  'members',
  'channels',
  'transmissions',
  'direct-sessions',
];
/** Change this when a persisted response changes shape. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 3;

// The default keeps only successful queries, which would drop a list whose last refetch failed.
function shouldDehydrateQuery({ queryKey, state }) {
  return state.data !== undefined && PERSISTED_RESOURCES.includes(queryKey[0]);
}

/** Creates the query client and the functions that load and erase its copy in `storage`. */
export function createQueryCache({ storage, network, appState }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // An offline save fails at once, so that the form shows the error and keeps its input.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  onlineManager.setOnline(network.isOnline());
  network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  appState.subscribe((isActive) => focusManager.setFocused(isActive));

  const persister = createAsyncStoragePersister({ storage, key: 'walkie.queries' });
  const persistOptions = { queryClient, persister, buster: CACHE_VERSION };

  async function restoreCache() {
    // The library deletes an unreadable cache before it rejects, so the app starts with an empty one.
    await persistQueryClientRestore({ ...persistOptions, maxAge: MAX_CACHE_AGE_MS }).catch(() => {});
    await queryClient.invalidateQueries({ refetchType: 'none' });
    persistQueryClientSubscribe({ ...persistOptions, dehydrateOptions: { shouldDehydrateQuery } });
  }

  function clearCache() {
    queryClient.clear();
    return persister.removeClient();
  }

  return { queryClient, restoreCache, clearCache };
}
