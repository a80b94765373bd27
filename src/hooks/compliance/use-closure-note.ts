import { useQuery } from "@tanstack/react-query";

import { useHasDashboard } from "@/hooks/compliance/use-compliance";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import { formatFrameworkNames } from "@/lib/compliance/labels";
import { formatCount } from "@/lib/format/counts";

/**
 * Describes the dashboard items that resolving `taskIds` closes. Undefined if none, or while
 * unknown.
 */
export function useClosureNote(taskIds: string[]): string | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.compliance.closures(taskIds),
    queryFn: ({ signal }) =>
      unwrapData(api.POST("/compliance/closure-preview", { body: { taskIds }, signal })),
    enabled: useHasDashboard(),
    // Another member's changes can have invalidated the preview since the sheet was last open.
    gcTime: 0,
  });
  if (!data?.itemCount) return undefined;
  return `Also closes ${formatCount(data.itemCount, "item")} under ${formatFrameworkNames(data.frameworks)}.`;
}
