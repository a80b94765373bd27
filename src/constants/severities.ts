import type { Tone } from "@/constants/theme";
import type { Severity } from "@/lib/api/types";

/** The severities that a user can filter by, worst first. */
export const RATED_SEVERITIES = ["critical", "high", "medium", "low"] as const satisfies Severity[];

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: "Critical",
  high: "High",
  medium: "Medium",
  low: "Low",
  unknown: "Unrated",
};

export function getSeverityTone(severity: Severity): Tone {
  return severity === "unknown" ? "neutral" : severity;
}
