import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { useRetrySafeSave } from "@/hooks/use-retry-safe-save";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { AlertRule } from "@/lib/api/types";
import { describeRuleFields } from "@/lib/rules/describe-rule-fields";
import type { RuleFields } from "@/lib/rules/rule-form";

type RuleToggle = Pick<AlertRule, "id" | "enabled">;

/** The other resources that list rules. */
const DEPENDENT_QUERY_KEYS = [queryKeys.digest, queryKeys.organisation.current];

function updateCachedRules(
  queryClient: QueryClient,
  update: (rules: AlertRule[]) => AlertRule[],
): void {
  queryClient.setQueryData<AlertRule[]>(queryKeys.rules.list, (rules) => rules && update(rules));
}

function invalidateRules(queryClient: QueryClient): void {
  const staleKeys = [queryKeys.rules.list, ...DEPENDENT_QUERY_KEYS];
  for (const queryKey of staleKeys) void queryClient.invalidateQueries({ queryKey });
}

/** Saves the fields that differ from `rule`. Without `rule`, it creates one. */
export function useSaveRule(rule?: AlertRule): UseMutationResult<AlertRule, Error, RuleFields> {
  const api = useApi();
  const queryClient = useQueryClient();
  const saveChanges = useSaveChanges();
  const saveRule = useRetrySafeSave<RuleFields, AlertRule>((fields, storedRule = rule) => {
    if (!storedRule) return unwrapData(api.POST("/rules", { body: fields }));
    const params = { path: { id: storedRule.id } };
    return saveChanges({
      original: storedRule,
      edited: fields,
      sendChanges: (body) => unwrapData(api.PATCH("/rules/{id}", { params, body })),
      async describeValues({ productIds, ...values }) {
        if (!productIds) return describeRuleFields(values);
        // A conflict reports only the ids.
        const { products } = await unwrapData(api.GET("/rules/{id}", { params }));
        return describeRuleFields({ ...values, products });
      },
    });
  });
  return useMutation({
    mutationFn: saveRule,
    onSuccess: (savedRule) => {
      updateCachedRules(queryClient, (rules) =>
        rules.some(({ id }) => id === savedRule.id)
          ? rules.map((other) => (other.id === savedRule.id ? savedRule : other))
          : [...rules, savedRule],
      );
    },
    // Also after a failure: a lost response or an edit conflict leaves the list stale.
    onSettled: () => invalidateRules(queryClient),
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

/** Returns a function that switches a rule on or off immediately, and back if the request fails. */
export function useToggleRule(): (toggle: RuleToggle) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  return useOptimisticMutation({
    // One queue, so that a rule switched off has freed its capacity before the next is switched on.
    queueName: "toggleRule",
    queryKeys: [queryKeys.rules.list],
    dependentQueryKeys: DEPENDENT_QUERY_KEYS,
    sendChange: ({ id, enabled }: RuleToggle) =>
      unwrapData(api.PATCH("/rules/{id}", { params: { path: { id } }, body: { enabled } })),
    updateCache: ({ id, enabled }) =>
      updateCachedRules(queryClient, (rules) =>
        rules.map((rule) => (rule.id === id ? { ...rule, enabled, isPausedByPlan: false } : rule)),
      ),
    onError: showErrorToast,
  }).mutate;
}
