import type { ComplianceItem } from "@/lib/api/types";
import type { PeriodDays } from "@/lib/compliance/periods";

const REVIEW_STATUSES = ["open", "overdue", "acknowledged", "all"] as const;

export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

export interface ReviewFilter {
  days: PeriodDays;
  status: ReviewStatus;
  /** A framework's id. Without it, the items of every framework. */
  framework?: string;
}

/** An item with the organisation's acknowledgement, which is null while the item is open. */
export type ReviewEntry = Pick<ComplianceItem, "item" | "acknowledgement">;

/** Reads route parameters. A missing or unknown value means the open items of 30 days. */
export function parseReviewFilter(
  params: Partial<Record<keyof ReviewFilter, string>>,
): ReviewFilter {
  return {
    days: params.days === "90" ? 90 : 30,
    status: REVIEW_STATUSES.find((status) => status === params.status) ?? "open",
    framework: params.framework || undefined,
  };
}

/** False for a cached entry that was acknowledged or reopened after its list was loaded. */
export function matchesStatus({ acknowledgement }: ReviewEntry, status: ReviewStatus): boolean {
  if (status === "all") return true;
  return status === "acknowledged" ? acknowledgement !== null : acknowledgement === null;
}
