import { QueryClient, type Query } from "@tanstack/react-query";

import { isTransientError } from "@/lib/api/errors";
import { isPagedData } from "@/lib/api/pagination";
import { STALE_TIME_MS } from "@/lib/api/query-client";
import { retainOfflineQueries } from "@/lib/offline/offline-cache";

/** A response this recent is not requested again when a screen gains focus. */
const FOCUS_STALE_TIME_MS = 1000;

/**
 * Returns a client on the caches of `parentClient` that marks its observers with `screenId`, so
 * that the queries of a screen are known without their hooks declaring them.
 */
export function createScreenClient(parentClient: QueryClient, screenId: string): QueryClient {
  const { queries, mutations } = parentClient.getDefaultOptions();
  const screenClient = new QueryClient({
    queryCache: parentClient.getQueryCache(),
    mutationCache: parentClient.getMutationCache(),
    defaultOptions: { queries: { ...queries, meta: { screenId } }, mutations },
  });
  retainOfflineQueries(screenClient);
  return screenClient;
}

/** A query with a `staleTime` above the default has its own refetch schedule. */
function isRefreshedWithScreen(screenClient: QueryClient, query: Query): boolean {
  const screenId = screenClient.getDefaultOptions().queries?.meta?.screenId;
  return query.observers.some(
    ({ options: { meta, enabled, staleTime } }) =>
      meta?.screenId === screenId && enabled !== false && Number(staleTime) <= STALE_TIME_MS,
  );
}

/** Refetches the screen's queries, sharing any request in flight. It never rejects. */
export function refetchScreenQueries(
  screenClient: QueryClient,
  predicate: (query: Query) => boolean = () => true,
): Promise<void> {
  return screenClient.refetchQueries(
    { predicate: (query) => isRefreshedWithScreen(screenClient, query) && predicate(query) },
    { cancelRefetch: false },
  );
}

/**
 * Refetches once each query of the screen whose last response predates this call, including those
 * of components that mount later. Call it on focus, and the returned unsubscriber on blur.
 */
export function refetchOnScreenFocus(screenClient: QueryClient): () => void {
  const focusedAt = Date.now();

  function predatesFocus({ state }: Query): boolean {
    // Each loaded page costs a request, so a long list is not refetched after every item opened.
    const hasSeveralPages = isPagedData(state.data) && state.data.pages.length > 1;
    const ageMs = focusedAt - Math.max(state.dataUpdatedAt, state.errorUpdatedAt);
    return ageMs > (hasSeveralPages ? STALE_TIME_MS : FOCUS_STALE_TIME_MS);
  }

  void refetchScreenQueries(screenClient, predatesFocus);
  return screenClient.getQueryCache().subscribe(({ type, query }) => {
    // Without data the observer starts the fetch itself.
    if (type === "observerAdded" && query.state.data !== undefined && predatesFocus(query)) {
      void refetchScreenQueries(screenClient, (other) => other === query);
    }
  });
}

/** Returns a query of the screen that still shows its data although refreshing it failed. */
export function findFailedRefresh(screenClient: QueryClient): Query | undefined {
  return screenClient
    .getQueryCache()
    .getAll()
    .find(
      (query) =>
        isTransientError(query.state.error) &&
        query.state.data !== undefined &&
        !query.state.fetchMeta?.fetchMore &&
        isRefreshedWithScreen(screenClient, query),
    );
}
