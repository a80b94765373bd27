import { focusManager, MutationCache, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { ApiError } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { FeatureId } from "@/lib/api/types";

interface QueryClientOptions {
  /** Called when the server refuses any mutation with `tier_limit`. */
  onTierLimit: (featureId?: FeatureId) => void;
}

const STALE_TIME_MS = 30_000;

export function createQueryClient({ onTierLimit }: QueryClientOptions): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A request fails within its timeout instead of pausing or retrying, so that the screen can
      // show cached data or the cause.
      queries: {
        staleTime: STALE_TIME_MS,
        retry: false,
        networkMode: "always",
        refetchOnReconnect: true,
      },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError: (error) => {
        if (!(error instanceof ApiError) || error.code !== "tier_limit") return;
        // The refusal can mean that the cached tier is out of date.
        void queryClient.invalidateQueries({ queryKey: queryKeys.me });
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
