import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useOptimisticUpdate } from "@/hooks/use-optimistic-mutation";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Me } from "@/lib/api/types";
import { endSession } from "@/store/session-slice";
import { useAppDispatch } from "@/store/store";

type MeChanges = Partial<Pick<Me, "timezone" | "pushEnabled">>;

export function useUpdateMe(): UseMutationResult<void, Error, MeChanges> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOptimisticUpdate(queryKeys.me, async (body: MeChanges) => {
    await unwrapData(api.PATCH("/me", { body }));
    if (body.timezone) void queryClient.invalidateQueries({ queryKey: queryKeys.digest });
  });
}

export function useChangePassword(): UseMutationResult<
  unknown,
  Error,
  { password: string; newPassword: string }
> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => unwrapData(api.POST("/me/password", { body })) });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, { password: string }> {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (body) => unwrapData(api.POST("/me/delete", { body })),
    onSuccess: () => dispatch(endSession()),
  });
}
