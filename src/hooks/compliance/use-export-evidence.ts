import { useApi } from "@/hooks/use-api";
import { useCsvExport, type CsvExport } from "@/hooks/use-csv-export";
import type { ReviewFilter } from "@/lib/compliance/review-filter";

/** Shares the matching items as CSV, with their matches and acknowledgements. */
export function useExportEvidence(): CsvExport<ReviewFilter> {
  const api = useApi();
  return useCsvExport("evidence", (query: ReviewFilter) =>
    api.GET("/compliance/export", { params: { query }, parseAs: "text" }),
  );
}
