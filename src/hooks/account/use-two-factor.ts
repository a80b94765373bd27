import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useRetrySafeSave } from "@/hooks/use-retry-safe-save";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";

export interface TotpSetup {
  secret: string;
  uri: string;
}

interface BackupCodes {
  backupCodes: string[];
}

interface PasswordBody {
  password: string;
}

/**
 * Secrets and codes are mutation results, so that they are never written to the stored query cache.
 */
function useTwoFactorMutation<Data, Variables>(
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    gcTime: 0,
    // Also after a failure: the server may have applied a request whose response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function useBeginTotpSetup(): UseMutationResult<TotpSetup, Error, void> {
  const api = useApi();
  return useTwoFactorMutation(() => unwrapData(api.POST("/me/totp/setup")));
}

export function useConfirmTotpSetup(): UseMutationResult<BackupCodes, Error, string> {
  const api = useApi();
  return useTwoFactorMutation(
    useRetrySafeSave<string, BackupCodes>(
      async (code, backupCodes) =>
        backupCodes ?? unwrapData(api.POST("/me/totp/confirm", { body: { code } })),
    ),
  );
}

export function useRegenerateBackupCodes(): UseMutationResult<BackupCodes, Error, PasswordBody> {
  const api = useApi();
  return useTwoFactorMutation((body: PasswordBody) =>
    unwrapData(api.POST("/me/backup-codes", { body })),
  );
}

export function useDisableTotp(): UseMutationResult<unknown, Error, PasswordBody> {
  const api = useApi();
  return useTwoFactorMutation((body: PasswordBody) =>
    unwrapData(api.POST("/me/totp/disable", { body })),
  );
}
