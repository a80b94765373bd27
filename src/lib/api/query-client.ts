import { focusManager, MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { hasErrorCode } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeatureId } from "@/lib/api/types";

interface QueryClientOptions {
  /** Called when the server rejects any mutation with `tier_limit`. */
  onTierLimit: (featureId?: FeatureId) => void;
}

export const STALE_TIME_MS = 30_000;

/** A query that never becomes stale is excluded from every automatic refetch. */
export function getStaleTime(isRefreshPaused: boolean): number {
  return isRefreshPaused ? Infinity : STALE_TIME_MS;
}

export function createQueryClient({ onTierLimit }: QueryClientOptions): QueryClient {
  /** A `tier_limit` rejection can mean that the cached tier is stale. */
  function refreshTier(): void {
    void queryClient.invalidateQueries({ queryKey: queryKeys.me });
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A request fails within its timeout instead of pausing or retrying, so that the screen can
      // show cached data or the cause. `retryFailedQueries` repeats it.
      queries: {
        staleTime: STALE_TIME_MS,
        retry: false,
        networkMode: "always",
        refetchOnReconnect: true,
      },
      mutations: { networkMode: "always" },
    },
    queryCache: new QueryCache({
      onError: (error) => {
        if (hasErrorCode(error, "tier_limit")) refreshTier();
      },
    }),
    mutationCache: new MutationCache({
      onError: (error) => {
        if (!hasErrorCode(error, "tier_limit")) return;
        refreshTier();
        onTierLimit(error.featureId);
      },
    }),
  });
  return queryClient;
}

/** Refetches stale queries when the app returns to the foreground. Returns the unsubscriber. */
export function syncQueryFocus(): () => void {
  const subscription = AppState.addEventListener("change", (status) =>
    focusManager.setFocused(status === "active"),
  );
  return () => subscription.remove();
}
