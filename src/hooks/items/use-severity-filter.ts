import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Severity } from "@/lib/api/types";
import { toggleSeverityIn } from "@/lib/items/severity-selection";
import { filtersSlice } from "@/store/filters-slice";
import { useAppDispatch, useAppSelector } from "@/store/store";

interface SeverityFilter {
  /** In descending severity; empty means all. */
  severities: Severity[];
  isMultipleLocked: boolean;
  /** Deselects a selected severity. Otherwise adds it, or switches to it while locked. */
  toggleSeverity: (severity: Severity) => void;
  clearSeverities: () => void;
}

const { severitiesSelected } = filtersSlice.actions;

export function useSeverityFilter(): SeverityFilter {
  const dispatch = useAppDispatch();
  const { isLocked } = useFeatureGate("multiple_severities");
  const storedSeverities = useAppSelector((state) => state.filters.severities);
  // A selection made before a downgrade can contain several severities, which the server rejects.
  const severities = isLocked ? storedSeverities.slice(0, 1) : storedSeverities;

  function toggleSeverity(toggledSeverity: Severity): void {
    dispatch(severitiesSelected(toggleSeverityIn(severities, toggledSeverity, isLocked)));
  }

  return {
    severities,
    isMultipleLocked: isLocked,
    toggleSeverity,
    clearSeverities: () => dispatch(severitiesSelected([])),
  };
}
