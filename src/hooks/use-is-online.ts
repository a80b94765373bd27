import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Whether stored data stands in for `query`: while offline, and during the retry that follows. */
export function useNeedsStoredData(query: {
  isPending: boolean;
  errorUpdateCount: number;
}): boolean {
  const isOnline = useIsOnline();
  return !isOnline || (query.isPending && query.errorUpdateCount > 0);
}
