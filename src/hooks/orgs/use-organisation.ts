import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData, type ApiClient } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { Me, Organisation } from "@/lib/api/types";
import { isMembershipStale } from "@/lib/orgs/membership";

/** An invite's email is sent by a job, after the response. */
const INVITE_POLL_INTERVAL_MS = 2000;

async function fetchOrganisation(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Organisation | null> {
  try {
    return await unwrapData(api.GET("/orgs/current", { signal }));
  } catch (error) {
    if (hasErrorCode(error, "no_organisation")) return null;
    throw error;
  }
}

/**
 * The user's organisation with its members and teams, or null without one. It is stale immediately,
 * because other admins, rule edits and webhook deliveries all change it.
 */
export function useOrganisation({ enabled = true } = {}): UseQueryResult<Organisation | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.organisation.current,
    queryFn: async ({ signal }) => {
      const organisation = await fetchOrganisation(api, signal);
      const me = queryClient.getQueryData<Me>(queryKeys.me);
      // Awaited, so that no screen pairs the new membership with the old tier.
      if (me && isMembershipStale(me, organisation)) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.me });
      }
      return organisation;
    },
    enabled,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.invites.some(({ mailStatus }) => mailStatus === "pending")
        ? INVITE_POLL_INTERVAL_MS
        : false,
  });
}
