import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { AlertRule } from "@/lib/api/types";

/**
 * The user's rules and, for an admin, the teams' rules, oldest first. The caller re-renders only
 * when the result of `select` changes.
 */
export function useRules<Selection>(
  select: (rules: AlertRule[]) => Selection,
): UseQueryResult<Selection> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.rules.list,
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/rules", { signal }))).items,
    select,
  });
}

/** The rule as it was when the caller mounted, so that a refetch or a deletion cannot reset a form. */
export function useRuleSnapshot(ruleId: string): UseQueryResult<AlertRule> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.rules.detail(ruleId),
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/rules/{id}", { params: { path: { id: ruleId } }, signal })),
    initialData: () =>
      queryClient.getQueryData<AlertRule[]>(queryKeys.rules.list)?.find(({ id }) => id === ruleId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
