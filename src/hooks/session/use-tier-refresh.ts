import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useMe } from "@/hooks/session/use-me";

/** Refetches every query when the tier changes, because limits and locks affect most responses. */
export function useTierRefresh(): void {
  const queryClient = useQueryClient();
  const tier = useMe().data?.tier;
  const previousTier = useRef(tier);

  useEffect(() => {
    if (tier && previousTier.current && tier !== previousTier.current) {
      void queryClient.invalidateQueries();
    }
    previousTier.current = tier;
  }, [tier, queryClient]);
}
