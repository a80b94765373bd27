import type { FollowedProduct, Schemas, TaskSummary } from "@/lib/api/types";

export interface FollowRow {
  follow: FollowedProduct;
  /** Undefined until the summary has loaded. */
  counts: Pick<Schemas["ProductTaskCounts"], "openCount" | "actNowCount"> | undefined;
}

const NO_TASKS = { openCount: 0, actNowCount: 0 };

function getUrgency({ counts = NO_TASKS }: FollowRow): number {
  return Number(counts.actNowCount > 0) + Number(counts.openCount > 0);
}

/** Sorts the most urgent first, then by name, with those beyond the limit last. */
export function listFollowRows(
  follows: FollowedProduct[],
  summary: TaskSummary | undefined,
): FollowRow[] {
  const countsById = new Map(summary?.products.map((counts) => [counts.productId, counts]));
  return follows
    .map((follow) => ({ follow, counts: summary && (countsById.get(follow.id) ?? NO_TASKS) }))
    .sort(
      (first, second) =>
        Number(first.follow.isBeyondLimit) - Number(second.follow.isBeyondLimit) ||
        getUrgency(second) - getUrgency(first) ||
        first.follow.name.localeCompare(second.follow.name),
    );
}
