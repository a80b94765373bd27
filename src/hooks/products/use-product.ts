import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination, type Page } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { ItemSummary, ProductCve, ProductDetail, VersionCheck } from "@/lib/api/types";

/** "open" lists tasks. "relevant" lists the CVEs that affect the user's version, or cannot be compared with it. */
export type ProductView = "open" | "relevant" | "cves" | "news";

export type ProductRow = ProductCve | ItemSummary;

export function useProduct(id: string): UseQueryResult<ProductDetail> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.products.detail(id),
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/products/{id}", { params: { path: { id } }, signal })),
  });
}

/** Counts a product's CVEs by their status for `version`. Without one, it fetches nothing. */
export function useVersionCheck(id: string, version: string | null): UseQueryResult<VersionCheck> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.products.versionCheck(id, version),
    queryFn: version
      ? ({ signal }) => {
          const params = { path: { id }, query: { version } };
          return unwrapData(api.GET("/products/{id}/version-check", { params, signal }));
        }
      : skipToken,
  });
}

/** A product's CVEs or its news, newest first. For the "open" view it fetches nothing. */
export function useProductRows(
  id: string,
  view: ProductView,
  version: string | null,
): UseInfiniteQueryResult<InfiniteData<Page<ProductRow>>> {
  const api = useApi();
  const path = { id };

  function fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<ProductRow>> {
    if (view === "news") {
      const params = { path, query: { cursor } };
      return unwrapData(api.GET("/products/{id}/items", { params, signal }));
    }
    const versionStatus: NonNullable<ProductCve["versionStatus"]>[] =
      view === "relevant" ? ["affected", "unknown"] : [];
    const params = { path, query: { cursor, version: version ?? undefined, versionStatus } };
    return unwrapData(api.GET("/products/{id}/cves", { params, signal }));
  }

  return useInfiniteQuery({
    queryKey: queryKeys.products.rows(id, { view, version }),
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    enabled: view !== "open",
    ...cursorPagination,
  });
}
