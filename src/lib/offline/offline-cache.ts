import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client";

import { isPagedData } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import { CACHE_VERSION } from "@/lib/offline/cache-version";
import {
  bookmarkedCveStorage,
  bookmarkedItemStorage,
  openedItemStorage,
  syncedItemStorage,
  taskPageStorage,
} from "@/lib/offline/item-storage";
import { STORED_QUERIES, type StoredQuery } from "@/lib/offline/stored-queries";

/** Bounds the stored value, and the requests that refresh a restored list. */
const STORED_PAGE_COUNT = 3;

const ITEM_COLLECTIONS = [
  { queryKey: queryKeys.items.offline, storage: syncedItemStorage },
  { queryKey: queryKeys.items.opened, storage: openedItemStorage },
  { queryKey: queryKeys.bookmarks.items, storage: bookmarkedItemStorage },
  { queryKey: queryKeys.bookmarks.cves, storage: bookmarkedCveStorage },
  { queryKey: queryKeys.tasks.offline, storage: taskPageStorage },
];

function findStoredQuery(queryKey: QueryKey): StoredQuery | undefined {
  return STORED_QUERIES.find((stored) => partialMatchKey(queryKey, stored.queryKey));
}

function isPersistedQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && findStoredQuery(queryKey) !== undefined;
}

function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, STORED_PAGE_COUNT),
  };
}

/** Stores each query's last data as stale, without the error of a refresh that failed later. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: {
      ...state,
      data: limitPages(state.data),
      status: "success",
      error: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function deserializeClient(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  for (const { queryKey, state } of client.clientState.queries) {
    state.data = findStoredQuery(queryKey)?.upgradeData(state.data);
  }
  return client;
}

function createPersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "sevline.queries",
    serialize: serializeClient,
    deserialize: deserializeClient,
  });
}

/** Loads the stored data into `queryClient` in its current shape. Corrupt data is discarded. */
export async function restoreOfflineCache(queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    persistQueryClientRestore({
      queryClient,
      persister: createPersister(),
      buster: CACHE_VERSION,
      maxAge: Infinity,
    }),
    ...ITEM_COLLECTIONS.map(async ({ queryKey, storage }) =>
      queryClient.setQueryData(queryKey, await storage.loadItems(), { updatedAt: 0 }),
    ),
  ]);
}

/** Exempts the stored queries from garbage collection. Call it before any of them exists. */
export function retainOfflineQueries(queryClient: QueryClient): void {
  for (const { queryKey } of [...STORED_QUERIES, ...ITEM_COLLECTIONS]) {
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
  await Promise.all([
    createPersister().removeClient(),
    ...ITEM_COLLECTIONS.map(({ storage }) => storage.replaceItems([])),
  ]);
}
