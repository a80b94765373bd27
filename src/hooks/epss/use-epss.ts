import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { EpssTrend, Schemas } from "@/lib/api/types";

/** The longest chart range. Shorter ranges are sliced from it without another request. */
const TREND_DAY_COUNT = 90;

export function useEpssTrend(cveId: string): UseQueryResult<EpssTrend> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.epss.trend(cveId),
    queryFn: ({ signal }) => {
      const params = { path: { id: cveId }, query: { days: TREND_DAY_COUNT } };
      return unwrapData(api.GET("/cves/{id}/epss", { params, signal }));
    },
  });
}

export function useEpssIncreases(
  dayCount: number,
): UseInfiniteQueryResult<InfiniteData<Schemas["EpssIncreasePage"]>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.epss.increases(dayCount),
    queryFn: ({ pageParam, signal }) => {
      const query = { days: dayCount, cursor: pageParam };
      return unwrapData(api.GET("/epss/increases", { params: { query }, signal }));
    },
  });
}
