export type PeriodDays = 30 | 90;

/** Returns the member of `counts` for the last `days` days. */
export function selectPeriod<Counts>(
  counts: { last30Days: Counts; last90Days: Counts },
  days: number,
): Counts {
  return days === 90 ? counts.last90Days : counts.last30Days;
}
