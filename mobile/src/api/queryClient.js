import { DAY_MS } from '@frontbench/rules/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { version } from '../../package.json';
import { subscribeToConnectivity } from '../device/connectivity';

const CACHE_LIFETIME_MS = 21 * DAY_MS;
// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_PERSISTED_CHARACTERS = 650_000;

onlineManager.setEventListener(subscribeToConnectivity);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      staleTime: 2000,
      retry: (failureCount, error) => failureCount < 1 && error.code === 'network',
    },
    // A mutation fails at once when offline. It is never queued to run later unnoticed.
    mutations: { networkMode: 'always' },
  },
});

/** Keeps the most recently updated queries that fit MAX_PERSISTED_CHARACTERS. */
function serializeCache(cache) {
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  const queries = [];
  const newestFirst = [...cache.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacters) continue;
    remainingCharacters -= characterCount;
    // Writes are throttled, so a restored entry may predate a save and must always be refetched.
    const state = { ...query.state, status: 'success', error: null, isInvalidated: true };
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

// Data survives a failed refetch unless the server refused it, as after removal from a batch.
function shouldPersistQuery({ state, meta }) {
  const isRefused = state.error && !state.error.isRetryable;
  return state.data !== undefined && !isRefused && meta?.isPersisted !== false;
}

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, serialize: serializeCache }),
  maxAge: CACHE_LIFETIME_MS,
  buster: version,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
};
