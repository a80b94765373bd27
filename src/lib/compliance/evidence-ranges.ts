import {
  endOfQuarter,
  endOfYear,
  startOfQuarter,
  startOfYear,
  subQuarters,
  subYears,
} from "date-fns";

import { type DateRange, getRecentRange } from "@/lib/search/date-range";

interface RangePreset {
  label: string;
  range: DateRange;
}

/** The periods that audits usually cover. */
export function listRangePresets(now: Date): RangePreset[] {
  const lastQuarter = subQuarters(now, 1);
  const lastYear = subYears(now, 1);
  return [
    { label: "30 days", range: getRecentRange(30, now) },
    { label: "90 days", range: getRecentRange(90, now) },
    {
      label: "Last quarter",
      range: { start: startOfQuarter(lastQuarter), end: endOfQuarter(lastQuarter) },
    },
    { label: "12 months", range: { start: lastYear, end: now } },
    { label: "Last year", range: { start: startOfYear(lastYear), end: endOfYear(lastYear) } },
  ];
}
