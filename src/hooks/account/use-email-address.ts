import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useRetrySafeSave } from "@/hooks/use-retry-safe-save";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Me } from "@/lib/api/types";

export interface EmailChange {
  email: string;
  password: string;
}

export function useRequestEmailCode(): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => unwrapData(api.POST("/me/email/code")) });
}

export function useRequestEmailChange(): UseMutationResult<unknown, Error, EmailChange> {
  const api = useApi();
  return useMutation({
    mutationFn: (body) => unwrapData(api.POST("/me/email/change", { body })),
    gcTime: 0,
  });
}

export function useConfirmEmail(): UseMutationResult<Me, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useRetrySafeSave<string, Me>(
      async (code, me) => me ?? unwrapData(api.POST("/me/email/confirm", { body: { code } })),
    ),
    onSuccess: (me) => queryClient.setQueryData(queryKeys.me, me),
  });
}
