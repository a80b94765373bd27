import { subHours } from "date-fns";

import type { ComplianceCounts, ComplianceDashboard, ItemSummary } from "@/lib/api/types";
import { selectPeriod } from "@/lib/compliance/periods";

type CountedItem = Pick<ItemSummary, "frameworks" | "publishedAt" | "kevDueDates">;

function filterByPeriod(items: CountedItem[], days: number, now: Date): CountedItem[] {
  return items.filter((item) => new Date(item.publishedAt) >= subHours(now, days * 24));
}

function isPastDue({ kevDueDates }: CountedItem, now: Date): boolean {
  const lastDueDate = kevDueDates.at(-1);
  return lastDueDate !== undefined && lastDueDate < now.toISOString().slice(0, 10);
}

/** Predicts the server's dashboard after `items` change from the other status to `status`. */
export function applyStatusChange(
  dashboard: ComplianceDashboard,
  items: CountedItem[],
  status: "open" | "acknowledged",
  now: Date,
): ComplianceDashboard {
  const sign = status === "acknowledged" ? 1 : -1;

  function updateCounts(counts: ComplianceCounts, changedItems: CountedItem[]): ComplianceCounts {
    const delta = sign * changedItems.length;
    return { ...counts, acknowledged: counts.acknowledged + delta, open: counts.open - delta };
  }

  function updateOverdueCount(overdueCount: number, changedItems: CountedItem[]): number {
    return overdueCount - sign * changedItems.filter((item) => isPastDue(item, now)).length;
  }

  const pinnedIds = dashboard.frameworks.filter(({ isPinned }) => isPinned).map(({ id }) => id);
  const coveredItems = items.filter(
    (item) => pinnedIds.length === 0 || item.frameworks.some((id) => pinnedIds.includes(id)),
  );
  return {
    ...dashboard,
    totals: updateCounts(dashboard.totals, filterByPeriod(coveredItems, dashboard.days, now)),
    overdueCount: updateOverdueCount(dashboard.overdueCount, coveredItems),
    frameworks: dashboard.frameworks.map((framework) => {
      const matchedItems = items.filter((item) => item.frameworks.includes(framework.id));
      return {
        ...framework,
        last30Days: updateCounts(framework.last30Days, filterByPeriod(matchedItems, 30, now)),
        last90Days: updateCounts(framework.last90Days, filterByPeriod(matchedItems, 90, now)),
        overdueCount: updateOverdueCount(framework.overdueCount, matchedItems),
      };
    }),
  };
}

/** Returns one framework's counts, or the totals without `frameworkId`. */
export function findCounts(
  dashboard: ComplianceDashboard,
  frameworkId: string | undefined,
): ComplianceCounts | undefined {
  if (frameworkId === undefined) return dashboard.totals;
  const framework = dashboard.frameworks.find(({ id }) => id === frameworkId);
  return framework && selectPeriod(framework, dashboard.days);
}

/** Rounds down, so that the result is 100 only when nothing is open. Null without items. */
export function getAcknowledgedPercent({ acknowledged, total }: ComplianceCounts): number | null {
  return total === 0 ? null : Math.floor((acknowledged * 100) / total);
}
