import { DAY_MS } from '@dangbeon/rules/time.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { reportError } from '../device/errorReporting';

const STORAGE_KEY = 'dangbeon.cache';

/** Raise this when a response's shape changes, so that stored responses are fetched again. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 30 * DAY_MS;
const STALE_TIME_MS = 30_000;

/** Android cannot read back a value over 2 MB, and a Hangul character takes three bytes. */
const MAX_STORED_CHARACTERS = 600_000;

/** Leaves out the largest responses until the rest fits the storage limit. */
function serializeWithinLimit(client) {
  const entries = client.clientState.queries
    .map((query) => ({ query, size: JSON.stringify(query).length }))
    .sort((first, second) => first.size - second.size);
  const queries = [];
  let totalSize = 0;
  for (const { query, size } of entries) {
    totalSize += size;
    // An Error does not survive JSON, so a failed refetch is stored as its last good data.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    if (totalSize <= MAX_STORED_CHARACTERS) queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The default drops a query whose refetch failed, which is when its data is needed most. */
function shouldDehydrateQuery({ state, meta }) {
  return (
    state.data !== undefined &&
    meta?.persist !== false &&
    Date.now() - state.dataUpdatedAt < MAX_AGE_MS
  );
}

/**
 * Restores one user's persisted query cache.
 * @returns {Promise<{ queryClient: QueryClient, wipe: () => Promise<void> }>}
 */
export async function openUserCache(storage, userId) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => error.isTransient && failureCount < 1,
      },
      // An offline change fails at once with a message instead of waiting unseen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  let isWiped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeWithinLimit,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Saves are throttled, so one can still be pending at sign-out.
      setItem: (key, value) => (isWiped ? undefined : storage.setItem(key, value)),
    },
  });
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    buster: `${CACHE_VERSION}:${userId}`,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  // An unreadable cache is discarded by the library, and the server still has the data.
  await restoration.catch(reportError);
  // The last changes before the app closed may not have been saved, so nothing restored is fresh.
  await queryClient.invalidateQueries();

  async function wipe() {
    isWiped = true;
    stopPersisting();
    queryClient.clear();
    await persister.removeClient();
  }

  return { queryClient, wipe };
}
