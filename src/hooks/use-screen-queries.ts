import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { findFailedRefresh, refetchScreenQueries } from "@/lib/api/screen-queries";

/** Returns a function that refetches every query of the caller's screen. */
export function useRefetchScreen(): () => Promise<void> {
  const screenClient = useQueryClient();
  return () => refetchScreenQueries(screenClient);
}

/** Returns why the data on the caller's screen could not be refreshed, or null. */
export function useScreenRefreshError(): Error | null {
  const screenClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) =>
      screenClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [screenClient],
  );
  return useSyncExternalStore(
    subscribe,
    () => findFailedRefresh(screenClient)?.state.error ?? null,
  );
}
