import { useProductScope } from "@/hooks/frameworks/use-product-scope";
import { useApi } from "@/hooks/use-api";
import { useCsvExport, type CsvExport } from "@/hooks/use-csv-export";
import type { operations } from "@/lib/api/schema";

type EvidenceFilter = NonNullable<operations["exportComplianceEvidence"]["parameters"]["query"]>;

/** Shares the matching items as CSV, with their matches, acknowledgements and history. */
export function useExportEvidence(): CsvExport<EvidenceFilter> {
  const api = useApi();
  const productScope = useProductScope();
  return useCsvExport("evidence", (filter: EvidenceFilter, cursor) =>
    api.GET("/compliance/export", {
      params: { query: { ...filter, productScope, cursor } },
      parseAs: "text",
    }),
  );
}
