import type { ReactElement } from "react";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { getSeverityDotColor, SEVERITIES, SEVERITY_LABELS } from "@/constants/severities";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { toggleSeverityIn } from "@/lib/items/severity-selection";

export function SeverityFilter({ filters, onChange }: FilterProps): ReactElement {
  const { isLocked } = useFeatureGate("multiple_severities");
  return (
    <FilterSection title="Severity">
      <ChipGroup>
        {SEVERITIES.map((severity) => (
          <Chip
            key={severity}
            label={SEVERITY_LABELS[severity]}
            dotColor={getSeverityDotColor(severity)}
            isSelected={filters.severity.includes(severity)}
            // After a downgrade, only the first of several severities applies.
            isLocked={isLocked && filters.severity.indexOf(severity) > 0}
            onPress={() =>
              onChange({
                ...filters,
                severity: toggleSeverityIn(filters.severity, severity, isLocked),
              })
            }
          />
        ))}
        {isLocked && (
          <Chip label="Pick several" isLocked onPress={() => openPaywall("multiple_severities")} />
        )}
      </ChipGroup>
    </FilterSection>
  );
}
