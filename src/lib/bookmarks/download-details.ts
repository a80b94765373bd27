import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { unwrapData, type ApiClient } from "@/lib/api/client";
import { isUnknownIdError } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { Cve, ItemDetail } from "@/lib/api/types";
import {
  bookmarkedCveStorage,
  bookmarkedItemStorage,
  type ItemStorage,
  type Versioned,
} from "@/lib/offline/item-storage";

export interface DetailCollection<Detail> {
  /** The query that contains the stored details. */
  queryKey: QueryKey;
  storage: ItemStorage<Versioned<Detail>>;
  /** The query of the screen that shows one detail. */
  getScreenQueryKey: (id: string) => QueryKey;
  fetchDetail: (api: ApiClient, id: string, signal: AbortSignal) => Promise<Detail>;
}

export const BOOKMARKED_ITEMS: DetailCollection<ItemDetail> = {
  queryKey: queryKeys.bookmarks.items,
  storage: bookmarkedItemStorage,
  getScreenQueryKey: queryKeys.items.detail,
  fetchDetail: (api, id, signal) =>
    unwrapData(api.GET("/items/{id}", { params: { path: { id } }, signal })),
};

export const BOOKMARKED_CVES: DetailCollection<Cve> = {
  queryKey: queryKeys.bookmarks.cves,
  storage: bookmarkedCveStorage,
  getScreenQueryKey: queryKeys.cves.detail,
  fetchDetail: (api, id, signal) =>
    unwrapData(api.GET("/cves/{id}", { params: { path: { id } }, signal })),
};

/** The date in the version expires each stored detail daily. */
function getCurrentVersion(id: string): string {
  return `${new Date().toISOString().slice(0, 10)}.${id}`;
}

/**
 * Makes `collection` contain the current details of exactly `ids`. An outdated detail stays until
 * its replacement has arrived.
 */
export async function downloadDetails<Detail extends { id: string }>(
  { queryKey, storage, getScreenQueryKey, fetchDetail }: DetailCollection<Detail>,
  ids: string[],
  { api, queryClient, signal }: { api: ApiClient; queryClient: QueryClient; signal: AbortSignal },
): Promise<void> {
  const storedDetails = queryClient.getQueryData<Versioned<Detail>[]>(queryKey) ?? [];
  const detailsById = new Map<string, Versioned<Detail>>();

  function addDetail(detail: Detail): void {
    detailsById.set(detail.id, { ...detail, version: getCurrentVersion(detail.id) });
  }

  async function storeDetails(): Promise<void> {
    // Signing out aborts the query, and nothing may be stored after that.
    if (signal.aborted) return;
    const details = [...detailsById.values()];
    queryClient.setQueryData(queryKey, details);
    await storage.replaceItems(details);
  }

  for (const id of ids) {
    const storedDetail = storedDetails.find((detail) => detail.id === id);
    // A detail in the query cache needs no request, so a bookmark made offline has its details too.
    const loadedDetail = queryClient.getQueryData<Detail>(getScreenQueryKey(id));
    if (storedDetail) detailsById.set(id, storedDetail);
    else if (loadedDetail) addDetail(loadedDetail);
  }
  await storeDetails();

  for (const id of ids) {
    if (detailsById.get(id)?.version === getCurrentVersion(id)) continue;
    try {
      addDetail(await fetchDetail(api, id, signal));
    } catch (error) {
      if (!isUnknownIdError(error)) throw error;
    }
    await storeDetails();
  }
}
