import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useFilterNames } from "@/hooks/search/use-filter-names";
import { useSearch } from "@/hooks/search/use-search";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import { listActiveFilters, type ActiveFilter } from "@/lib/search/active-filters";
import { resetFilters } from "@/lib/search/filters";

/** A removable chip for each filter, with a notice when the tier lacks some of them. */
export function ActiveFilterChips(): ReactElement | null {
  const { requestedFilters, setFilters } = useSearch();
  const activeFilters = listActiveFilters(
    requestedFilters,
    useFilterNames(requestedFilters.productId),
  );
  const { data: me } = useMe();
  if (activeFilters.length === 0) return null;

  function isLocked({ featureId }: ActiveFilter): boolean {
    return featureId !== undefined && me?.limits.featureIds.includes(featureId) === false;
  }

  const lockedFeatureId = activeFilters.find(isLocked)?.featureId;
  return (
    <>
      <ChipGroup>
        {activeFilters.map((filter, index) => (
          <Chip
            // Two products can have the same name.
            key={`${index} ${filter.label}`}
            label={filter.label}
            isRemovable
            isLocked={isLocked(filter)}
            onPress={() => setFilters(filter.remainingFilters)}
          />
        ))}
        {activeFilters.length > 1 && (
          <Button
            variant="plain"
            size="small"
            label="Clear all"
            onPress={() => setFilters(resetFilters(requestedFilters))}
          />
        )}
      </ChipGroup>
      {lockedFeatureId && (
        <Banner
          icon="lock"
          message="Locked filters need Pro, so these results ignore them."
          action={{ label: "See Pro", onPress: () => openPaywall(lockedFeatureId) }}
        />
      )}
    </>
  );
}
