import type { ReactElement } from "react";

import { CustomRangeFields } from "@/components/search/filters/custom-range-fields";
import { FilterSection, type FilterProps } from "@/components/search/filters/filter-section";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useNow } from "@/hooks/use-now";
import {
  getRecentRange,
  getSelectedRange,
  hasCustomRange,
  setCustomRange,
  setRecentDays,
} from "@/lib/search/date-range";
import { formatDayCount } from "@/lib/search/search-labels";

const PRESET_DAY_COUNTS = [1, 7, 30, 90];

export function DateFilter({ filters, onChange }: FilterProps): ReactElement {
  const windowDays = useSearchWindowDays();
  const now = useNow();
  const searchWindow = getRecentRange(windowDays, now);
  const selectedRange = getSelectedRange(filters, searchWindow);
  const isCustom = hasCustomRange(filters);
  const selectedDayCount = Math.min(filters.days ?? windowDays, windowDays);

  return (
    <FilterSection title="Date">
      <ChipGroup>
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const isLocked = dayCount > windowDays;
          return (
            <Chip
              key={dayCount}
              label={formatDayCount(dayCount)}
              isSelected={!isCustom && dayCount === selectedDayCount}
              isLocked={isLocked}
              onPress={() =>
                isLocked
                  ? openPaywall("search_history")
                  : onChange(setRecentDays(filters, dayCount))
              }
            />
          );
        })}
        <Chip
          label="Custom"
          icon="calendar"
          isSelected={isCustom}
          onPress={() =>
            onChange(
              isCustom
                ? setRecentDays(filters, undefined)
                : setCustomRange(filters, selectedRange, now),
            )
          }
        />
      </ChipGroup>
      {isCustom && (
        <CustomRangeFields
          range={selectedRange}
          searchWindow={searchWindow}
          windowDays={windowDays}
          onChange={(range) => onChange(setCustomRange(filters, range, now))}
        />
      )}
    </FilterSection>
  );
}
