import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useOptimisticUpdate, type SettingsEdit } from "@/hooks/use-optimistic-mutation";
import { formatTimeZone } from "@/lib/account/time-zones";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Me } from "@/lib/api/types";
import { endSession } from "@/store/session-slice";
import { useAppDispatch } from "@/store/store";

type MeSettings = Pick<Me, "timezone" | "pushEnabled">;

export function useUpdateMe(): UseMutationResult<unknown, Error, SettingsEdit<MeSettings>> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOptimisticUpdate<MeSettings>({
    queryKey: queryKeys.me,
    async sendChanges(body) {
      await unwrapData(api.PATCH("/me", { body }));
      if (body.timezone) void queryClient.invalidateQueries({ queryKey: queryKeys.digest });
    },
    // A switch cannot conflict: its stored value is either the one shown or the one chosen.
    describeValues: ({ timezone }) => (timezone ? [`Time zone: ${formatTimeZone(timezone)}`] : []),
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
