import { daysInWeek } from "date-fns/constants";

import type { Schemas } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatShortDate } from "@/lib/format/dates";

type RulePreview = Schemas["RulePreview"];

/** Returns "about 12 a day", "about 4 a week" or "less than 1 a week". */
export function formatMatchRate({ count, dailyCounts }: RulePreview): string {
  const dailyRate = count / dailyCounts.length;
  const weeklyRate = dailyRate * daysInWeek;
  if (dailyRate >= 1) return `about ${Math.round(dailyRate)} a day`;
  return weeklyRate >= 1 ? `about ${Math.round(weeklyRate)} a week` : "less than 1 a week";
}

/** Returns the text equivalent of the daily bars. */
export function describeDailyCounts(dailyCounts: RulePreview["dailyCounts"]): string {
  const matchedDays = dailyCounts.filter(({ count }) => count > 0);
  const maxCount = Math.max(...matchedDays.map(({ count }) => count));
  const peakDay = matchedDays.findLast(({ count }) => count === maxCount);
  if (!peakDay) return `No matches in the last ${dailyCounts.length} days.`;
  return (
    `Matches on ${matchedDays.length} of the last ${dailyCounts.length} days. ` +
    `The busiest was ${formatShortDate(peakDay.date)}, with ${formatCount(maxCount, "match", "matches")}.`
  );
}
