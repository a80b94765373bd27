import { compareSeverities, getCvssSeverity, type Severity } from "../../../lib/severity.ts";

const SEVERITIES_BY_LABEL = new Map<string, Severity>([
  ["highly critical", "critical"],
  ["critical", "critical"],
  ["high", "high"],
  ["important", "high"],
  ["moderately critical", "medium"],
  ["medium", "medium"],
  ["moderate", "medium"],
  ["less critical", "low"],
  ["not critical", "low"],
  ["low", "low"],
  ["informational", "low"],
]);

/**
 * Labelled values, such as "Severity: High" and "CVSSv3 Score: 7.5". Unlabelled words are ignored.
 */
const DEFAULT_PATTERN = [
  String.raw`\b(?:severity|impact rating|security risk) ?: ?(${[...SEVERITIES_BY_LABEL.keys()].join("|")})\b`,
  String.raw`\bCVSS ?(?:v?[234](?:\.\d)? )?(?:(?:base )?score|\(max\)) ?: ?(\d\d?(?:\.\d)?)\b`,
].join("|");

function toSeverity(value: string): Severity {
  const score = Number(value);
  if (score <= 10) return getCvssSeverity(score);
  return SEVERITIES_BY_LABEL.get(value.toLowerCase()) ?? "unknown";
}

/** Returns the highest severity among the words and CVSS scores that `pattern` captures. */
export function findStatedSeverity(
  text: string,
  pattern: string = DEFAULT_PATTERN,
): Severity | null {
  const [severity = "unknown"] = Array.from(text.matchAll(new RegExp(pattern, "gi")))
    .flatMap((match) => match.slice(1).filter(Boolean))
    .map(toSeverity)
    .sort(compareSeverities);
  return severity === "unknown" ? null : severity;
}
