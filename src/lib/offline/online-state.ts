import { onlineManager } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/client";
import type { Services } from "@/services/services";

const PROBE_INTERVAL_MS = 5000;

/**
 * Keeps `onlineManager` current between requests, each of which reports its own outcome. A lost
 * network counts at once; only an answer from the server counts as being back. Returns the
 * unsubscriber.
 */
export function watchOnlineState(
  api: ApiClient,
  watchNetwork: Services["watchNetwork"],
): () => void {
  function probeServer(): void {
    // The request sets the online state itself, so its result is not needed.
    if (!onlineManager.isOnline()) api.GET("/health").catch(() => {});
  }

  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const stopWatchingNetwork = watchNetwork((isConnected) => {
    if (isConnected) probeServer();
    else onlineManager.setOnline(false);
  });
  return () => {
    clearInterval(timer);
    stopWatchingNetwork();
  };
}
