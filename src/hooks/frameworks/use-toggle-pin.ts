import { useQueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { ComplianceDashboard, Framework } from "@/lib/api/types";
import { applyPin } from "@/lib/compliance/pins";

type Pin = Pick<Framework, "id" | "isPinned">;

/** Returns a function that inverts a framework's pin immediately, and restores it on failure. */
export function useTogglePin(): (framework: Pin) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  function cachePin(pin: Pin): void {
    queryClient.setQueriesData<Framework[]>(
      { queryKey: queryKeys.frameworks },
      (frameworks) => frameworks && applyPin(frameworks, pin),
    );
    queryClient.setQueriesData<ComplianceDashboard>(
      { queryKey: queryKeys.compliance.dashboards },
      (dashboard) => dashboard && { ...dashboard, frameworks: applyPin(dashboard.frameworks, pin) },
    );
  }

  const { mutate } = useOptimisticMutation({
    queueName: "pinFramework",
    queryKeys: [queryKeys.frameworks, queryKeys.compliance.dashboards],
    dependentQueryKeys: [queryKeys.compliance.lists],
    sendChange: ({ id, isPinned }: Pin) => {
      const options = { params: { path: { id } } };
      return unwrapData(
        isPinned
          ? api.PUT("/frameworks/{id}/pin", options)
          : api.DELETE("/frameworks/{id}/pin", options),
      );
    },
    updateCache: cachePin,
    onError: showErrorToast,
  });

  return ({ id, isPinned }) => mutate({ id, isPinned: !isPinned });
}
