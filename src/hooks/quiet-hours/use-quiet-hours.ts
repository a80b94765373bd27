import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useOptimisticUpdate, type SettingsEdit } from "@/hooks/use-optimistic-mutation";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import { describeQuietHoursFields, type QuietHoursSetting } from "@/lib/format/quiet-hours";

export function useQuietHours(): UseQueryResult<Schemas["QuietHours"]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.quietHours,
    queryFn: ({ signal }) => unwrapData(api.GET("/me/quiet-hours", { signal })),
  });
}

export function useUpdateQuietHours(): UseMutationResult<
  unknown,
  Error,
  SettingsEdit<QuietHoursSetting>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOptimisticUpdate<QuietHoursSetting>({
    queryKey: queryKeys.quietHours,
    async sendChanges(body) {
      await unwrapData(api.PUT("/me/quiet-hours", { body }));
      // The inbox shows when deferred pushes are due.
      void queryClient.invalidateQueries({ queryKey: queryKeys.alerts.all, refetchType: "none" });
    },
    describeValues: describeQuietHoursFields,
  });
}
