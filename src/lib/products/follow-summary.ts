import type { FollowedProduct } from "@/lib/api/types";

/** The products that the plan covers, by the worst of their last 12 months. */
export interface FollowSummary {
  exploitedCount: number;
  /** With CVEs, of which none is exploited. */
  vulnerableCount: number;
  withoutCvesCount: number;
}

/** It counts products and not CVEs, because one CVE can name several of them. */
export function summariseFollows(activeFollows: FollowedProduct[]): FollowSummary {
  const exploitedCount = activeFollows.filter((follow) => follow.recentExploitedCount > 0).length;
  const withoutCvesCount = activeFollows.filter((follow) => follow.recentCveCount === 0).length;
  return {
    exploitedCount,
    vulnerableCount: activeFollows.length - exploitedCount - withoutCvesCount,
    withoutCvesCount,
  };
}

/** Sorts the most exploited first, then by name, with those beyond the limit last. */
export function sortFollows(follows: FollowedProduct[]): FollowedProduct[] {
  return [...follows].sort(
    (first, second) =>
      Number(first.isBeyondLimit) - Number(second.isBeyondLimit) ||
      second.recentExploitedCount - first.recentExploitedCount ||
      first.name.localeCompare(second.name),
  );
}
