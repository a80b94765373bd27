import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";

/** Keeps the count current in the foreground on a device that receives no pushes. */
const POLL_INTERVAL_MS = 60_000;

export function useUnreadCount(): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.alerts.unreadCount,
    queryFn: async ({ signal }) =>
      (await unwrapData(api.GET("/alerts/unread-count", { signal }))).count,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnWindowFocus: "always",
  });
}
