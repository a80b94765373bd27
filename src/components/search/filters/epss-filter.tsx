import type { ReactElement } from "react";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { formatEpssThreshold } from "@/lib/format/scores";

const EPSS_THRESHOLDS = [0.01, 0.1, 0.5, 0.9];

export function EpssFilter({ filters, onChange }: FilterProps): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("min_epss");
  return (
    <FilterSection
      title="EPSS at least"
      isLocked={isLocked}
      hint={filters.minEpss && !isLocked ? "Items without an EPSS score are left out." : undefined}
    >
      <ChipGroup>
        {EPSS_THRESHOLDS.map((threshold) => {
          const isSelected = filters.minEpss === threshold;
          return (
            <Chip
              key={threshold}
              label={formatEpssThreshold(threshold)}
              isSelected={isSelected}
              isLocked={isLocked}
              onPress={guardAction(() =>
                onChange({ ...filters, minEpss: isSelected ? undefined : threshold }),
              )}
            />
          );
        })}
      </ChipGroup>
    </FilterSection>
  );
}
