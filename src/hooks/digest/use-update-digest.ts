import type { UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useOptimisticUpdate } from "@/hooks/use-optimistic-mutation";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";

export type DigestSchedule = Pick<Schemas["Digest"], "frequency" | "hour" | "weekday">;

export function useUpdateDigest(): UseMutationResult<void, Error, DigestSchedule> {
  const api = useApi();
  return useOptimisticUpdate(queryKeys.digest, async (body: DigestSchedule) => {
    await unwrapData(api.PUT("/digest", { body }));
  });
}
