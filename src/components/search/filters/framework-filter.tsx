import type { ReactElement } from "react";

import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { OptionChips } from "@/components/search/filters/option-chips";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { MATCH_TYPE_DETAILS, MATCH_TYPES } from "@/constants/match-types";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { setFrameworks, type SearchFilters } from "@/lib/search/filters";
import { toggleValue } from "@/lib/toggle-value";

function explainMatchTypes(matchTypes: SearchFilters["matchType"]): string {
  return MATCH_TYPES.filter((matchType) => matchTypes.length === 0 || matchTypes.includes(matchType))
    .map((matchType) => MATCH_TYPE_DETAILS[matchType])
    .map(({ label, explanation }) => `${label}: ${explanation}`)
    .join("\n");
}

export function FrameworkFilter({ filters, onChange }: FilterProps): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("frameworks");
  const frameworks = useFrameworks();
  const pinnedFirstOptions = frameworks.data
    ?.map(({ id, shortName, isPinned }) => ({ id, name: shortName, isPinned }))
    .sort((first, second) => Number(second.isPinned) - Number(first.isPinned));

  function toggleFramework(frameworkId: string): void {
    onChange(setFrameworks(filters, toggleValue(filters.framework, frameworkId)));
  }

  return (
    <>
      <FilterSection title="Frameworks" isLocked={isLocked}>
        <OptionChips
          request={frameworks}
          options={pinnedFirstOptions}
          pluralName="frameworks"
          selectedIds={filters.framework}
          isLocked={isLocked}
          onToggle={(frameworkId) => guardAction(() => toggleFramework(frameworkId))()}
        />
      </FilterSection>
      {filters.framework.length > 0 && (
        <FilterSection title="Kind of match" hint={explainMatchTypes(filters.matchType)}>
          <ChipGroup>
            {MATCH_TYPES.map((matchType) => (
              <Chip
                key={matchType}
                label={MATCH_TYPE_DETAILS[matchType].label}
icon={MATCH_TYPE_DETAILS[matchType].icon}
                isSelected={filters.matchType.includes(matchType)}
                onPress={() =>
                  onChange({ ...filters, matchType: toggleValue(filters.matchType, matchType) })
                }
              />
            ))}
          </ChipGroup>
        </FilterSection>
      )}
    </>
  );
}
