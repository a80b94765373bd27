import { onlineManager, type QueryClient } from "@tanstack/react-query";

import { unwrapData, type ApiClient } from "@/lib/api/client";
import { isConnectionError } from "@/lib/api/errors";
import type { Services } from "@/services/services";

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps `onlineManager` current. A network loss sets it offline immediately. Otherwise only the
 * health route determines the state, so that one slow or failing route does not put the whole app
 * offline. Returns the unsubscriber.
 */
export function watchOnlineState(
  api: ApiClient,
  queryClient: QueryClient,
  watchNetwork: Services["watchNetwork"],
): () => void {
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    const isReachable = await unwrapData(api.GET("/health")).then(
      () => true,
      (error: unknown) => !isConnectionError(error),
    );
    isProbing = false;
    onlineManager.setOnline(isReachable);
  }

  function probeIfOffline(): void {
    if (!onlineManager.isOnline()) void probeServer();
  }

  function probeAfterFailure(error: unknown): void {
    if (onlineManager.isOnline() && isConnectionError(error)) void probeServer();
  }

  const timer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const unsubscribers = [
    () => clearInterval(timer),
    watchNetwork((isConnected) => {
      if (isConnected) probeIfOffline();
      else onlineManager.setOnline(false);
    }),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated") return;
      if (event.action.type === "error") probeAfterFailure(event.action.error);
      if (event.action.type === "success" && !event.action.manual) probeIfOffline();
    }),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "error") {
        probeAfterFailure(event.action.error);
      }
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
