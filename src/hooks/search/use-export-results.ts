import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { format } from "date-fns";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { formatCount } from "@/lib/format/counts";
import { toSearchParams, type SearchCriteria } from "@/lib/search/filters";
import { useServices } from "@/services/services";

/** Downloads the results of a search as CSV and opens the share sheet with the file. */
export function useExportResults(): UseMutationResult<void, Error, SearchCriteria> {
  const api = useApi();
  const { dialogs, sharing } = useServices();
  const { showErrorToast } = useToast();

  function confirmTruncatedFile(rowCount: number): Promise<boolean> {
    return dialogs.confirm({
      title: `The file stops at ${formatCount(rowCount, "row")}`,
      message: "More results matched than one export holds. Narrow the dates to export the rest.",
      confirmLabel: "Share file",
    });
  }

  return useMutation({
    mutationFn: async (criteria) => {
      const query = toSearchParams(criteria);
      const call = api.GET("/items/export", { params: { query }, parseAs: "text" });
      const csvText = await unwrapData(call);
      const { headers } = (await call).response;
      const isTruncated = headers.get("X-Truncated") === "true";
      if (isTruncated && !(await confirmTruncatedFile(Number(headers.get("X-Row-Count"))))) return;

      await sharing.shareFile({
        fileName: `sevline-search-${format(new Date(), "yyyy-MM-dd")}.csv`,
        mimeType: "text/csv",
        // Excel needs the byte order mark, which some text decoders drop and others keep.
        content: csvText.replace(/^\uFEFF*/, "\uFEFF"),
      });
    },
    onError: (error) => {
      const hasOpenedPaywall = error instanceof ApiError && error.code === "tier_limit";
      if (!hasOpenedPaywall) showErrorToast(error);
    },
  });
}
