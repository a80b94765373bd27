import { z } from "zod";

/** Ordered from most to least severe. */
export const SEVERITIES = ["critical", "high", "medium", "low", "unknown"] as const;

export const severitySchema = z.enum(SEVERITIES).meta({ id: "Severity" });

export type Severity = z.infer<typeof severitySchema>;

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: "Critical",
  high: "High",
  medium: "Medium",
  low: "Low",
  unknown: "Unrated",
};

/** Sorts the more severe value first. */
export function compareSeverities(first: Severity, second: Severity): number {
  return SEVERITIES.indexOf(first) - SEVERITIES.indexOf(second);
}

export function getCvssSeverity(baseScore: number): Severity {
  if (baseScore >= 9) return "critical";
  if (baseScore >= 7) return "high";
  if (baseScore >= 4) return "medium";
  return baseScore > 0 ? "low" : "unknown";
}
