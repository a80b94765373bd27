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
 * `sevline-<name>-<date>.csv`. When the server's row limit truncates the file, it offers the rest
 * in further parts if the response has a cursor, and otherwise requests confirmation before
 * sharing.
 */
export function useCsvExport<Filter>(
  name: string,
  requestCsv: (
    filter: Filter,
    cursor?: string,
  ) => Promise<{ data?: string; error?: unknown; response: Response }>,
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

  function confirmNextPart(partNumber: number, rowCount: number): Promise<boolean> {
    return dialogs.confirm({
      title: "There is more to export",
      message: `Part ${partNumber} stops at ${formatCount(rowCount, "row")}. The next file continues from there.`,
      confirmLabel: `Export part ${partNumber + 1}`,
      cancelLabel: "Stop here",
    });
  }

  async function exportPart(filter: Filter, partNumber: number, cursor?: string): Promise<void> {
    const call = requestCsv(filter, cursor);
    const csvText = await unwrapData(call);
    const { headers } = (await call).response;
    const rowCount = Number(headers.get("X-Row-Count"));
    const nextCursor = headers.get("X-Next-Cursor");
    const isIncomplete = headers.get("X-Truncated") === "true" && nextCursor === null;
    if (isIncomplete && !(await confirmTruncatedFile(rowCount))) return;

    const partSuffix = nextCursor !== null || partNumber > 1 ? `-part-${partNumber}` : "";
    await sharing.shareFile({
      fileName: `sevline-${name}-${format(new Date(), "yyyy-MM-dd")}${partSuffix}.csv`,
      mimeType: "text/csv",
      // Excel needs the byte order mark, which some text decoders drop and others keep.
      content: csvText.replace(/^\uFEFF*/, "\uFEFF"),
    });
    if (nextCursor !== null && (await confirmNextPart(partNumber, rowCount))) {
      await exportPart(filter, partNumber + 1, nextCursor);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: (filter: Filter) => exportPart(filter, 1),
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
