import { skipToken, useQuery } from "@tanstack/react-query";

import { useOfflineItems } from "@/hooks/items/use-offline-items";
import { queryKeys } from "@/lib/api/query-keys";
import type { Cve } from "@/lib/api/types";

/** The CVE records in the stored items and bookmarks. One CVE can occur several times. */
export function useStoredCves(): Cve[] {
  const { data: bookmarkedCves = [] } = useQuery<Cve[]>({
    queryKey: queryKeys.bookmarks.cves,
    queryFn: skipToken,
  });
  return [...useOfflineItems().flatMap((item) => item.cves), ...bookmarkedCves];
}
