import { compareSeverities, getCvssSeverity, type Severity } from "../../lib/severity.ts";

export interface Rating {
  severity: Severity;
  /** A one-line, user-facing reason for the severity. */
  severityBasis: string;
}

export const UNRATED: Rating = {
  severity: "unknown",
  severityBasis: "No score or stated severity",
};

/**
 * Decides the severity of a CVE or an item: by `cvssScore`, else by `getUnscoredRating`, and at
 * least High when `kev` is set.
 */
export function decideRating(
  { cvssScore, kev }: { cvssScore: number | null; kev: boolean },
  getUnscoredRating: () => Rating,
): Rating {
  const rating =
    cvssScore !== null && cvssScore > 0
      ? {
          severity: getCvssSeverity(cvssScore),
          severityBasis: `Highest CVSS ${cvssScore.toFixed(1)}`,
        }
      : getUnscoredRating();
  const isRaised = kev && compareSeverities(rating.severity, "high") > 0;
  return isRaised ? { severity: "high", severityBasis: "Raised to High: known exploited" } : rating;
}
