import { useMutation, useQueryClient } from "@tanstack/react-query";
import { format } from "date-fns";

import { useToast } from "@/components/ui/toast";
import { unwrapData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { formatCount } from "@/lib/format/counts";
import { useServices } from "@/services/services";

export interface CsvExport<Filter> {
  /** Does nothing while an export of the same name is pending. */
  mutate: (filter: Filter) => void;
  isPending: boolean;
}

/**
 * Downloads a CSV with `requestCsv` and opens the share sheet with it, as
 * `sevline-<name>-<date>.csv`. Asks first when the server's row limit truncated the file.
 */
export function useCsvExport<Filter>(
  name: string,
  requestCsv: (filter: Filter) => Promise<{ data?: string; error?: unknown; response: Response }>,
): CsvExport<Filter> {
  const queryClient = useQueryClient();
  const mutationKey = ["csvExport", name];
  const { dialogs, sharing } = useServices();
  const { showErrorToast } = useToast();

  function confirmTruncatedFile(rowCount: number): Promise<boolean> {
    return dialogs.confirm({
      title: `The file stops at ${formatCount(rowCount, "row")}`,
      message: "More results matched than one export holds. Narrow the filters to export the rest.",
      confirmLabel: "Share file",
    });
  }

  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: async (filter: Filter) => {
      const call = requestCsv(filter);
      const csvText = await unwrapData(call);
      const { headers } = (await call).response;
      const isTruncated = headers.get("X-Truncated") === "true";
      if (isTruncated && !(await confirmTruncatedFile(Number(headers.get("X-Row-Count"))))) return;

      await sharing.shareFile({
        fileName: `sevline-${name}-${format(new Date(), "yyyy-MM-dd")}.csv`,
        mimeType: "text/csv",
        // Excel needs the byte order mark, which some text decoders drop and others keep.
        content: csvText.replace(/^\uFEFF*/, "\uFEFF"),
      });
    },
    onError: (error) => {
      const hasOpenedPaywall = hasErrorCode(error, "tier_limit");
      if (!hasOpenedPaywall) showErrorToast(error);
    },
  });

  return {
    isPending,
    mutate: (filter) => {
      // `isPending` changes only with the next render, which a second tap can precede.
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(filter);
    },
  };
}
