import { focusManager, onlineManager, type Query, type QueryClient } from "@tanstack/react-query";

import { isTransientError } from "@/lib/api/errors";

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

interface Retry {
  delayMs: number;
  timer: ReturnType<typeof setTimeout>;
}

/**
 * Repeats each fetch that failed with a transient error, doubling the delay until it succeeds.
 * React Query's own `retry` would withhold the error from the screen until its last attempt.
 * Returns the unsubscriber.
 */
export function retryFailedQueries(queryClient: QueryClient): () => void {
  const retries = new Map<Query, Retry>();

  function repeatFetch(query: Query): void {
    // A failed query is stale, so mounting, reconnecting and the foreground each refetch it.
    if (!query.isActive() || !onlineManager.isOnline() || !focusManager.isFocused()) return;
    // `fetchMeta` makes the retry of a next page load that page. A failure schedules the next retry.
    query.fetch(undefined, { meta: query.state.fetchMeta ?? undefined }).catch(() => {});
  }

  function cancelRetry(query: Query): void {
    clearTimeout(retries.get(query)?.timer);
    retries.delete(query);
  }

  function scheduleRetry(query: Query): void {
    const previous = retries.get(query);
    clearTimeout(previous?.timer);
    const delayMs = previous ? Math.min(previous.delayMs * 2, MAX_DELAY_MS) : FIRST_DELAY_MS;
    retries.set(query, { delayMs, timer: setTimeout(() => repeatFetch(query), delayMs) });
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "removed") cancelRetry(event.query);
    if (event.type !== "updated") return;
    const { action, query } = event;
    if (action.type === "error" && isTransientError(action.error)) scheduleRetry(query);
    else if (action.type === "error" || (action.type === "success" && !action.manual)) {
      cancelRetry(query);
    }
  });
  return () => {
    unsubscribe();
    for (const query of retries.keys()) cancelRetry(query);
  };
}
