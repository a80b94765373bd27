import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { ComplianceDashboard, Framework } from "@/lib/api/types";
import { applyPin } from "@/lib/compliance/pins";

type Pin = Pick<Framework, "id" | "isPinned">;

const MUTATION_KEY = ["pinFramework"];
const DASHBOARD_QUERIES = { queryKey: queryKeys.compliance.dashboards };
const FRAMEWORK_QUERIES = { queryKey: queryKeys.frameworks };

/** Returns a function that inverts a framework's pin at once, and restores it on failure. */
export function useTogglePin(): (framework: Pin) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  function cachePin(pin: Pin): void {
    queryClient.setQueryData<Framework[]>(
      queryKeys.frameworks,
      (frameworks) => frameworks && applyPin(frameworks, pin),
    );
    queryClient.setQueriesData<ComplianceDashboard>(
      DASHBOARD_QUERIES,
      (dashboard) => dashboard && { ...dashboard, frameworks: applyPin(dashboard.frameworks, pin) },
    );
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Requests run in order, so that a quick pin and unpin cannot end as pinned.
    scope: { id: "pinFramework" },
    mutationFn: ({ id, isPinned }: Pin) => {
      const options = { params: { path: { id } } };
      return unwrapData(
        isPinned
          ? api.PUT("/frameworks/{id}/pin", options)
          : api.DELETE("/frameworks/{id}/pin", options),
      );
    },
    onMutate: async (pin) => {
      await queryClient.cancelQueries(FRAMEWORK_QUERIES);
      await queryClient.cancelQueries(DASHBOARD_QUERIES);
      cachePin(pin);
    },
    onError: (error, { id, isPinned }) => {
      cachePin({ id, isPinned: !isPinned });
      showErrorToast(error);
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      void queryClient.invalidateQueries(FRAMEWORK_QUERIES);
      void queryClient.invalidateQueries(DASHBOARD_QUERIES);
    },
  });

  return ({ id, isPinned }) => mutate({ id, isPinned: !isPinned });
}
