import { useApi } from "@/hooks/use-api";
import { useCsvExport, type CsvExport } from "@/hooks/use-csv-export";
import { toSearchParams, type SearchCriteria } from "@/lib/search/filters";

export function useExportResults(): CsvExport<SearchCriteria> {
  const api = useApi();
  return useCsvExport("search", (criteria: SearchCriteria) =>
    api.GET("/items/export", { params: { query: toSearchParams(criteria) }, parseAs: "text" }),
  );
}
