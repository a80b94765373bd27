import type { ReactElement } from "react";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { getSeverityDotColor, SEVERITIES, SEVERITY_LABELS } from "@/constants/severities";
import { useSeverityFilter } from "@/hooks/items/use-severity-filter";
import { openPaywall } from "@/hooks/session/use-feature-gate";

export function SeverityChips(): ReactElement {
  const { severities, isMultipleLocked, toggleSeverity, clearSeverities } = useSeverityFilter();
  return (
    <ChipGroup isScrollable>
      <Chip label="All" isSelected={severities.length === 0} onPress={clearSeverities} />
      {SEVERITIES.map((severity) => (
        <Chip
          key={severity}
          label={SEVERITY_LABELS[severity]}
          dotColor={getSeverityDotColor(severity)}
          isSelected={severities.includes(severity)}
          onPress={() => toggleSeverity(severity)}
        />
      ))}
      {isMultipleLocked && (
        <Chip label="Pick several" isLocked onPress={() => openPaywall("multiple_severities")} />
      )}
    </ChipGroup>
  );
}
