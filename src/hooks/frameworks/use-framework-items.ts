import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useCsvExport, type CsvExport } from "@/hooks/use-csv-export";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { MatchType, Schemas } from "@/lib/api/types";
import type { PeriodDays } from "@/lib/compliance/periods";

interface FrameworkItemFilter {
  framework: string[];
  matchType: MatchType[];
  days: PeriodDays;
  productScope: Schemas["ProductScope"];
}

/** The items that match a framework, newest first, each with the reason for its match. */
export function useFrameworkItems(
  filter: FrameworkItemFilter,
): UseInfiniteQueryResult<InfiniteData<Schemas["SearchPage"]>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.frameworkItems(filter),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(
        api.GET("/items/search", { params: { query: { ...filter, cursor: pageParam } }, signal }),
      ),
  });
}

export function useExportFrameworkItems(frameworkId: string): CsvExport<FrameworkItemFilter> {
  const api = useApi();
  return useCsvExport(frameworkId, (query: FrameworkItemFilter) =>
    api.GET("/items/export", { params: { query }, parseAs: "text" }),
  );
}
