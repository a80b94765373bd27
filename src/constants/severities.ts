import type { ColorName, Tone } from "@/constants/theme";
import type { Severity } from "@/lib/api/types";

/** In descending severity. */
export const SEVERITIES: readonly Severity[] = ["critical", "high", "medium", "low", "unknown"];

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

export function getSeverityDotColor(severity: Severity): ColorName {
  return severity === "unknown" ? "secondaryText" : severity;
}
