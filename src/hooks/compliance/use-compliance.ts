import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useProductScope } from "@/hooks/frameworks/use-product-scope";
import { useMe } from "@/hooks/session/use-me";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type {
  Acknowledgement,
  ComplianceDashboard,
  ComplianceItem,
  Schemas,
} from "@/lib/api/types";
import type { PeriodDays } from "@/lib/compliance/periods";
import type { ReviewFilter } from "@/lib/compliance/review-filter";

export type ComplianceItemPages = InfiniteData<Page<ComplianceItem>>;

const PAGE_SIZE = 50;

/** The routes under `/compliance` need both the feature and an organisation. */
export function useHasDashboard(): boolean {
  const { data: me } = useMe();
  return (
    me !== undefined && me.orgId !== null && me.limits.featureIds.includes("compliance_dashboard")
  );
}

/** Keeps the previous period's data while `days` loads; `data.days` identifies the period. */
export function useDashboard(days: PeriodDays): UseQueryResult<ComplianceDashboard> {
  const api = useApi();
  const query = { days, productScope: useProductScope() };
  return useQuery({
    queryKey: queryKeys.compliance.dashboard(query),
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/compliance/dashboard", { params: { query }, signal })),
    placeholderData: keepPreviousData,
  });
}

export function useComplianceItems(
  filter: ReviewFilter,
): UseInfiniteQueryResult<ComplianceItemPages> {
  const api = useApi();
  const query = { ...filter, productScope: useProductScope() };
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.compliance.list(query),
    queryFn: ({ pageParam, signal }) =>
      unwrapData(
        api.GET("/compliance/items", {
          params: { query: { ...query, limit: PAGE_SIZE, cursor: pageParam } },
          signal,
        }),
      ),
  });
}

/** The data is null while the item is open. */
export function useAcknowledgement(itemId: string): UseQueryResult<Acknowledgement | null> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.compliance.acknowledgement(itemId),
    queryFn: async ({ signal }) => {
      const { acknowledgement } = await unwrapData(
        api.GET("/compliance/items/{id}/acknowledgement", {
          params: { path: { id: itemId } },
          signal,
        }),
      );
      return acknowledgement;
    },
  });
}

export function useItemHistory(itemId: string | undefined): UseQueryResult<Schemas["ItemHistory"]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.compliance.history(itemId),
    queryFn:
      itemId === undefined
        ? skipToken
        : ({ signal }) =>
            unwrapData(
              api.GET("/compliance/items/{id}/history", {
                params: { path: { id: itemId } },
                signal,
              }),
            ),
  });
}
