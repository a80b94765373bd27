import { clamp } from "date-fns/clamp";
import { max } from "date-fns/max";
import { subHours } from "date-fns/subHours";

import { TIER_LIMITS, type Tier } from "../entitlements/tier-limits.ts";
import type { SearchFilters } from "./schemas.ts";

type RangeFilters = Pick<SearchFilters, "days" | "from" | "to">;

/** Publication times, both inclusive. */
export interface SearchRange {
  from: Date;
  to: Date;
}

/** A date without a time is the start of that UTC day as `from`, and its end as `to`. */
export function parseDateBounds({ from, to }: RangeFilters): Partial<SearchRange> {
  const endTime = to?.includes("T") ? "" : "T23:59:59.999Z";
  return {
    from: from === undefined ? undefined : new Date(from),
    to: to === undefined ? undefined : new Date(to + endTime),
  };
}

/** Limits the requested range to the window of `tier`. `isClamped` is true if it began earlier. */
export function resolveSearchRange(
  filters: RangeFilters,
  tier: Tier,
  now: Date,
): { range: SearchRange; isClamped: boolean } {
  const window = { start: subHours(now, 24 * TIER_LIMITS[tier].searchWindowDays), end: now };
  const bounds = parseDateBounds(filters);
  const relativeStart = filters.days === undefined ? undefined : subHours(now, 24 * filters.days);
  const starts = [bounds.from, relativeStart].filter((start) => start !== undefined);

  const from = starts.length > 0 ? max(starts) : window.start;
  const to = bounds.to ?? now;
  return {
    range: { from: clamp(from, window), to: clamp(to, window) },
    isClamped: from < window.start || to < window.start,
  };
}
