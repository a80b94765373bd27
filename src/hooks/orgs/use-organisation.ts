import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { Organisation } from "@/lib/api/types";

async function fetchOrganisation(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Organisation | null> {
  try {
    return await unwrapData(api.GET("/orgs/current", { signal }));
  } catch (error) {
    if (error instanceof ApiError && error.code === "no_organisation") return null;
    throw error;
  }
}

/**
 * The user's organisation with its members and teams, or null without one. It is stale at once,
 * because other admins, rule edits and webhook deliveries all change it.
 */
export function useOrganisation(): UseQueryResult<Organisation | null> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.organisation.current,
    queryFn: ({ signal }) => fetchOrganisation(api, signal),
    staleTime: 0,
  });
}
