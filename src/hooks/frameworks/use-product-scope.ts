import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { useFollowList } from "@/hooks/products/use-follow-list";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import { listActiveFollows } from "@/lib/products/active-follows";

/** Stored on the device and shared by every compliance screen, so that a count and its list agree. */
export function useProductScope(): Schemas["ProductScope"] {
  const { data } = useQuery<Schemas["ProductScope"]>({
    queryKey: queryKeys.productScope,
    queryFn: skipToken,
  });
  return data ?? "followed";
}

interface ScopeSwitch {
  /** Undefined until the follow list has loaded. */
  followedCount: number | undefined;
  /** Whether flaws in other products are excluded, which needs at least one followed product. */
  isScoped: boolean;
  setIsScoped: (isScoped: boolean) => void;
}

export function useScopeSwitch(): ScopeSwitch {
  const queryClient = useQueryClient();
  const productScope = useProductScope();
  const { data: followedCount } = useFollowList({
    select: (list) => listActiveFollows(list).length,
  });
  return {
    followedCount,
    isScoped: productScope === "followed" && followedCount !== 0,
    setIsScoped: (isScoped) =>
      queryClient.setQueryData(queryKeys.productScope, isScoped ? "followed" : "all"),
  };
}
