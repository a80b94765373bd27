import type { UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useOptimisticUpdate, type SettingsEdit } from "@/hooks/use-optimistic-mutation";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import { describeScheduleFields, type DigestSchedule } from "@/lib/format/digest";

export function useUpdateDigest(): UseMutationResult<unknown, Error, SettingsEdit<DigestSchedule>> {
  const api = useApi();
  return useOptimisticUpdate<DigestSchedule>({
    queryKey: queryKeys.digest,
    sendChanges: (body) => unwrapData(api.PUT("/digest", { body })),
    describeValues: describeScheduleFields,
  });
}
