import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

/** Sends a test push to the user's devices and reports the result in a toast. */
export function useSendTestNotification(): UseMutationResult<
  Schemas["TestPushResult"],
  unknown,
  void
> {
  const api = useApi();
  const { showToast, showWarningToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: () => unwrapData(api.POST("/devices/test")),
    onSuccess: ({ reason }) =>
      reason ? showWarningToast(reason) : showToast("Test notification sent"),
    onError: showErrorToast,
  });
}
