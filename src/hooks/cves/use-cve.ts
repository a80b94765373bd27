import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useStoredCves } from "@/hooks/cves/use-stored-cves";
import { useItemList, type ItemList } from "@/hooks/items/use-item-list";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { cursorPagination } from "@/lib/api/pagination";
import { queryKeys } from "@/lib/api/query-keys";
import type { Cve, Schemas } from "@/lib/api/types";

/** Starts from the copy in a stored item or bookmark, which also stays when the request fails. */
export function useCve(cveId: string): UseQueryResult<Cve> {
  const api = useApi();
  const storedCves = useStoredCves();
  return useQuery({
    initialData: storedCves.find((cve) => cve.id === cveId),
    initialDataUpdatedAt: 0,
    queryKey: queryKeys.cves.detail(cveId),
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/cves/{id}", { params: { path: { id: cveId } }, signal })),
  });
}

/** The CVE's events, newest first. */
export function useCveTimeline(cveId: string): UseQueryResult<Schemas["TimelineEvent"][]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cves.timeline(cveId),
    queryFn: ({ signal }) =>
      unwrapData(api.GET("/cves/{id}/timeline", { params: { path: { id: cveId } }, signal })),
    select: ({ events }) => events,
  });
}

/** The items that reference the CVE, newest first. */
export function useCveItems(cveId: string): ItemList {
  const api = useApi();
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.cves.items(cveId),
    queryFn: ({ pageParam, signal }) => {
      const params = { path: { id: cveId }, query: { cursor: pageParam } };
      return unwrapData(api.GET("/cves/{id}/items", { params, signal }));
    },
  });
  return useItemList(query, { isInList: (item) => item.cveIds.includes(cveId) });
}
