import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import type { ApiClient } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";

/**
 * Returns a function that runs `sendRequest` as a mutation and resolves once the organisation has
 * been refetched. It also refetches after a rejection, which can mean that the cache is stale.
 */
export function useOrgRequest<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): (variables: Variables) => Promise<Result> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchOrganisation = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: queryKeys.organisation.current });

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: refetchOrganisation,
    onError: () => void refetchOrganisation(),
  }).mutateAsync;
}
