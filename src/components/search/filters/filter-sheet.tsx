import { useState, type ReactElement } from "react";

import { DateFilter } from "@/components/search/filters/date-filter";
import { EpssFilter } from "@/components/search/filters/epss-filter";
import { ExclusionFilter } from "@/components/search/filters/exclusion-filter";
import { ExploitationFilter } from "@/components/search/filters/exploitation-filter";
import { FrameworkFilter } from "@/components/search/filters/framework-filter";
import { ProductFilter } from "@/components/search/filters/product-filter";
import { SeverityFilter } from "@/components/search/filters/severity-filter";
import { SourceTypeFilter } from "@/components/search/filters/source-type-filter";
import { TagFilter } from "@/components/search/filters/tag-filter";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { useAllowedCriteria, useSearch } from "@/hooks/search/use-search";
import { TYPING_DEBOUNCE_MS } from "@/hooks/search/use-search-bar";
import { useSearchResults, type SearchSummary } from "@/hooks/search/use-search-results";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { ApiError } from "@/lib/api/errors";
import { addExclusions, hasCriteria, resetFilters } from "@/lib/search/filters";
import { formatResultCount } from "@/lib/search/search-labels";

function getExclusionError(error: unknown): string | undefined {
  if (!(error instanceof ApiError)) return undefined;
  const fieldNames = Object.keys(error.fieldErrors);
  return fieldNames.some((name) => name.startsWith("excludeKeyword")) ? error.detail : undefined;
}

function formatApplyLabel(summary: SearchSummary | undefined): string {
  return summary ? `Show ${formatResultCount(summary)}` : "Show results";
}

/** Edits a draft of the current filters, locked ones included, until the sheet unmounts. */
export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { criteria, requestedFilters, setFilters } = useSearch();
  const windowDays = useSearchWindowDays();
  const [draft, setDraft] = useState(requestedFilters);
  const [exclusionText, setExclusionText] = useState("");
  const debouncedExclusionText = useDebouncedValue(exclusionText, TYPING_DEBOUNCE_MS);
  const draftCriteria = useAllowedCriteria({
    query: criteria.query,
    filters: addExclusions(draft, debouncedExclusionText),
  });
  const { request, summary } = useSearchResults(draftCriteria);
  const filterProps = { filters: draft, onChange: setDraft };

  function resetDraft(): void {
    setDraft(resetFilters(draft));
    setExclusionText("");
  }

  function applyDraft(): void {
    const filters = addExclusions(draft, exclusionText);
    // Empty criteria would show the initial state instead of the results that the button counted.
    setFilters(hasCriteria({ ...criteria, filters }) ? filters : { ...filters, days: windowDays });
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title="Filters"
      accessory={<Button variant="plain" size="small" label="Reset" onPress={resetDraft} />}
      footer={<Button label={formatApplyLabel(summary)} onPress={applyDraft} />}
    >
      <SeverityFilter {...filterProps} />
      <ProductFilter {...filterProps} />
      <SourceTypeFilter {...filterProps} />
      <DateFilter {...filterProps} />
      <TagFilter {...filterProps} />
      <ExploitationFilter {...filterProps} />
      <EpssFilter {...filterProps} />
      <FrameworkFilter {...filterProps} />
      <ExclusionFilter
        {...filterProps}
        pendingText={exclusionText}
        onChangePendingText={setExclusionText}
        error={getExclusionError(request.error)}
      />
    </BottomSheet>
  );
}
