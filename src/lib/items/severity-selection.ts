import { SEVERITIES } from "@/constants/severities";
import type { Severity } from "@/lib/api/types";

/**
 * Returns `selection`, in descending severity, with `toggledSeverity` removed or added. If
 * `isSingle`, adding replaces the rest.
 */
export function toggleSeverityIn(
  selection: readonly Severity[],
  toggledSeverity: Severity,
  isSingle: boolean,
): Severity[] {
  const shouldKeepSelection = !isSingle || selection.includes(toggledSeverity);
  return SEVERITIES.filter((severity) => {
    const isSelected = selection.includes(severity);
    return severity === toggledSeverity ? !isSelected : isSelected && shouldKeepSelection;
  });
}
