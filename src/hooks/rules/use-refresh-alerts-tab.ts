import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/lib/api/query-keys";

const TAB_QUERY_KEYS = [queryKeys.rules.list, queryKeys.me, queryKeys.digest, queryKeys.alerts.all];

/** Returns a function that refetches everything on the Alerts tab, for pull to refresh. */
export function useRefreshAlertsTab(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(TAB_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
