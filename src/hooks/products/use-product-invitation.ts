import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { useFollowList } from "@/hooks/products/use-follow-list";
import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";

/**
 * Opens the picker once for an account without followed products. It waits for the feed and for the
 * server's responses, so that it never covers a link or a push and never opens offline.
 */
export function useProductInvitation(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const meQuery = useMe();
  const listQuery = useFollowList();
  const isOnFeed = usePathname() === "/feed";
  const hasOpened = useRef(false);
  const { mutate: markPickerSeen } = useMutation({
    mutationFn: () => unwrapData(api.PATCH("/me", { body: { hasSeenProductPicker: true } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });

  const isCurrent = [meQuery, listQuery].every(
    ({ isSuccess, isFetchedAfterMount }) => isSuccess && isFetchedAfterMount,
  );
  const isDue = meQuery.data?.hasSeenProductPicker === false && listQuery.data?.items.length === 0;

  useEffect(() => {
    if (!isOnFeed || !isCurrent || !isDue || hasOpened.current) return;
    hasOpened.current = true;
    markPickerSeen();
    router.navigate({ pathname: "/add-products", params: { isInvitation: "true" } });
  }, [isOnFeed, isCurrent, isDue, markPickerSeen]);
}
