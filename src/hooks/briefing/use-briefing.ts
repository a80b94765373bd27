import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { getStaleTime } from "@/lib/api/query-client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Briefing } from "@/lib/api/types";
import type { BriefingHours } from "@/lib/briefing/briefing-labels";

/** The ranked stories of the last `hours`. Each page repeats the totals. */
export function useBriefing(
  hours: BriefingHours,
  isRefreshPaused = false,
): UseInfiniteQueryResult<InfiniteData<Briefing>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.briefings.period(hours),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(api.GET("/briefing", { params: { query: { hours, cursor: pageParam } }, signal })),
    staleTime: getStaleTime(isRefreshPaused),
  });
}
