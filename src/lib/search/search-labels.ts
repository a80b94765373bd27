import { isSameDay, isSameYear } from "date-fns";

import type { Schemas } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatDate, formatShortDate } from "@/lib/format/dates";

type ResultCount = Pick<Schemas["SearchPage"], "totalCount" | "isTotalCountCapped">;

export const SORT_LABELS: Record<Schemas["SearchSort"], string> = {
  relevance: "Best match",
  date: "Newest",
  severity: "Most severe",
  epss: "Highest EPSS",
};

/** Returns "25 results", or "1,000+ results" when the server capped the count. */
export function formatResultCount({ totalCount, isTotalCountCapped }: ResultCount): string {
  const count = totalCount ?? 0;
  return isTotalCountCapped
    ? `${count.toLocaleString("en")}+ results`
    : formatCount(count, "result");
}

/** Returns "24 hours" or "7 days". */
export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? "24 hours" : `${dayCount} days`;
}

/** Returns "3 Jan – 10 Jan", with years if they differ, or "10 Jan" for a single day. */
export function formatDateRange(from: string, to: string): string {
  if (isSameDay(from, to)) return formatShortDate(from);
  const formatBound = isSameYear(from, to) ? formatShortDate : formatDate;
  return `${formatBound(from)} – ${formatBound(to)}`;
}
