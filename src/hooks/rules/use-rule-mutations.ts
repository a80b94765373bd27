import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { AlertRule } from "@/lib/api/types";
import type { RuleFields } from "@/lib/rules/rule-form";

const TOGGLE_MUTATION_KEY = ["rules", "toggle"];

function updateCachedRules(
  queryClient: QueryClient,
  update: (rules: AlertRule[]) => AlertRule[],
): void {
  queryClient.setQueryData<AlertRule[]>(queryKeys.rules.list, (rules) => rules && update(rules));
}

/** Refetches the rules and the resources that list them. */
function invalidateRules(queryClient: QueryClient): void {
  const staleKeys = [queryKeys.rules.list, queryKeys.digest, queryKeys.organisation.current];
  for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Updates the rule with `ruleId`, or creates one. */
export function useSaveRule(ruleId?: string): UseMutationResult<AlertRule, Error, RuleFields> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      ruleId
        ? unwrapData(api.PATCH("/rules/{id}", { params: { path: { id: ruleId } }, body }))
        : unwrapData(api.POST("/rules", { body })),
    onSuccess: (savedRule) => {
      updateCachedRules(queryClient, (rules) =>
        rules.some(({ id }) => id === savedRule.id)
          ? rules.map((rule) => (rule.id === savedRule.id ? savedRule : rule))
          : [...rules, savedRule],
      );
      invalidateRules(queryClient);
    },
  });
}

export function useDeleteRule(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => unwrapData(api.DELETE("/rules/{id}", { params: { path: { id } } })),
    onSuccess: (_response, ruleId) => {
      updateCachedRules(queryClient, (rules) => rules.filter(({ id }) => id !== ruleId));
      invalidateRules(queryClient);
    },
  });
}

/** Switches a rule on or off in the cache at once, and back if the request fails. */
export function useToggleRule(
  onError: (error: Error) => void,
): UseMutationResult<AlertRule, Error, Pick<AlertRule, "id" | "enabled">> {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedEnabled(ruleId: string, enabled: boolean): void {
    updateCachedRules(queryClient, (rules) =>
      rules.map((rule) => (rule.id === ruleId ? { ...rule, enabled } : rule)),
    );
  }

  return useMutation({
    mutationKey: TOGGLE_MUTATION_KEY,
    // Serial, so that a rule switched off has freed its capacity before the next is switched on.
    scope: { id: "rule-toggles" },
    mutationFn: ({ id, enabled }) =>
      unwrapData(api.PATCH("/rules/{id}", { params: { path: { id } }, body: { enabled } })),
    onMutate: async ({ id, enabled }) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.rules.list });
      setCachedEnabled(id, enabled);
    },
    onError: (error, { id, enabled }) => {
      setCachedEnabled(id, !enabled);
      onError(error);
    },
    onSettled: () => {
      // An earlier refetch would overwrite the optimistic state of the queued toggles.
      const isLastToggle = queryClient.isMutating({ mutationKey: TOGGLE_MUTATION_KEY }) === 1;
      if (isLastToggle) invalidateRules(queryClient);
    },
  });
}
