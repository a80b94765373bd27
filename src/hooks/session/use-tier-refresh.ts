import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useMe } from "@/hooks/session/use-me";

/**
 * Refetches every query when the tier or the organisation membership changes, because limits, locks
 * and roles affect most responses.
 */
export function useTierRefresh(): void {
  const queryClient = useQueryClient();
  const { data: me } = useMe();
  const accessKey = me && [me.tier, me.orgId, me.orgRole].join();
  const previousAccessKey = useRef(accessKey);

  useEffect(() => {
    if (accessKey && previousAccessKey.current && accessKey !== previousAccessKey.current) {
      void queryClient.invalidateQueries();
    }
    previousAccessKey.current = accessKey;
  }, [accessKey, queryClient]);
}
