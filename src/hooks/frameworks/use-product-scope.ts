import { useFollowList } from "@/hooks/products/use-follow-list";
import type { Schemas } from "@/lib/api/types";
import { listActiveFollows } from "@/lib/products/active-follows";
import { complianceSlice } from "@/store/compliance-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

export function useProductScope(): Schemas["ProductScope"] {
  return useAppSelector((state) => state.compliance.productScope);
}

interface ScopeSwitch {
  /** Undefined until the follow list has loaded. */
  followedCount: number | undefined;
  /** Whether flaws in other products are excluded, which needs at least one followed product. */
  isScoped: boolean;
  setIsScoped: (isScoped: boolean) => void;
}

export function useScopeSwitch(): ScopeSwitch {
  const dispatch = useAppDispatch();
  const productScope = useProductScope();
  const { data: followedCount } = useFollowList({
    select: (list) => listActiveFollows(list).length,
  });
  return {
    followedCount,
    isScoped: productScope === "followed" && followedCount !== 0,
    setIsScoped: (isScoped) =>
      dispatch(complianceSlice.actions.productScopeSelected(isScoped ? "followed" : "all")),
  };
}
