import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { partialMatchKey, type Query, type QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";

import { queryKeys } from "@/lib/api/query-keys";
import { CACHE_VERSION } from "@/lib/offline/cache-version";
import { loadStoredItems, replaceStoredItems } from "@/lib/offline/item-storage";

/** The account's small responses. Items are stored apart, so that these stay cheap to rewrite. */
const PERSISTED_QUERY_KEYS = [
  queryKeys.me,
  queryKeys.rules.list,
  queryKeys.digest,
  queryKeys.alerts.unreadCount,
  queryKeys.sources,
  queryKeys.tags,
  queryKeys.frameworks,
];

function isPersistedQuery({ queryKey, state }: Query): boolean {
  return (
    state.data !== undefined && PERSISTED_QUERY_KEYS.some((key) => partialMatchKey(queryKey, key))
  );
}

/** Stores each query's last data as stale, without the error of a refresh that failed since. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: "success", error: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "sevline.queries",
    serialize: serializeClient,
  });
}

/** Loads the stored data into `queryClient`. Corrupt data and other versions are discarded. */
export async function restoreOfflineCache(queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    persistQueryClientRestore({
      queryClient,
      persister: createPersister(),
      buster: CACHE_VERSION,
      maxAge: Infinity,
    }),
    loadStoredItems().then((items) =>
      queryClient.setQueryData(queryKeys.items.offline, items, { updatedAt: 0 }),
    ),
  ]);
}

/** Exempts the stored queries from garbage collection. Call it before any of them exists. */
export function retainOfflineQueries(queryClient: QueryClient): void {
  for (const queryKey of [...PERSISTED_QUERY_KEYS, queryKeys.items.offline]) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
}

/** Stores the account's responses whenever they change. Returns the unsubscriber. */
export function persistQueries(queryClient: QueryClient): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister: createPersister(),
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
  });
}

/** The cache belongs to one account, so it is cleared when a session starts and when it ends. */
export async function clearOfflineCache(): Promise<void> {
  await Promise.all([createPersister().removeClient(), replaceStoredItems([])]);
}
