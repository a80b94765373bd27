import type { ReactElement } from "react";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SOURCE_TYPE_LABELS, SOURCE_TYPES } from "@/constants/source-types";
import { toggleValue } from "@/lib/toggle-value";

export function SourceTypeFilter({ filters, onChange }: FilterProps): ReactElement {
  return (
    <FilterSection title="Source type">
      <ChipGroup>
        {SOURCE_TYPES.map((sourceType) => (
          <Chip
            key={sourceType}
            label={SOURCE_TYPE_LABELS[sourceType]}
            isSelected={filters.sourceType.includes(sourceType)}
            onPress={() =>
              onChange({ ...filters, sourceType: toggleValue(filters.sourceType, sourceType) })
            }
          />
        ))}
      </ChipGroup>
    </FilterSection>
  );
}
