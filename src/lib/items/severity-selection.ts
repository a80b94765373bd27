import { SEVERITIES } from "@/constants/severities";
import type { Severity } from "@/lib/api/types";

/** Returns `selection`, worst first, with `toggled` removed or added. If `isSingle`, adding replaces the rest. */
export function toggleSeverityIn(
  selection: readonly Severity[],
  toggled: Severity,
  isSingle: boolean,
): Severity[] {
  const keepsOthers = !isSingle || selection.includes(toggled);
  return SEVERITIES.filter((severity) => {
    const isSelected = selection.includes(severity);
    return severity === toggled ? !isSelected : isSelected && keepsOthers;
  });
}
