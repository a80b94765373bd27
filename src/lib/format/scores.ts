const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

/** Returns "9.8" or "10.0". */
export function formatCvss(score: number): string {
  return score.toFixed(1);
}

/** Converts a fraction to percent with one decimal, rounding a half up. */
function formatPercentNumber(fraction: number): string {
  // Rounding to integer billionths keeps a half exact: in binary, 0.5005 * 1000 is just below
  // 500.5.
  const perMille = Math.round(Math.round(fraction * 1e9) / 1e6);
  return (perMille / 10).toFixed(1);
}

/** Returns "84.2%" for a probability from 0 to 1; never "0.0%" or "100.0%". */
export function formatEpss(probability: number): string {
  if (probability < 0.001) return "<0.1%";
  if (probability > 0.999) return ">99.9%";
  return `${formatPercentNumber(probability)}%`;
}

/** Returns the size of a probability change in percentage points: "59.2" for 0.592 or -0.592. */
export function formatPoints(change: number): string {
  return formatPercentNumber(Math.abs(change));
}

/** Returns "92nd percentile". Rounds down within 1 to 99, because no CVE ranks above all. */
export function formatPercentile(percentile: number): string {
  const percent = Math.floor(Number(formatPercentNumber(percentile)));
  const rank = Math.min(Math.max(percent, 1), 99);
  const isTeen = rank >= 11 && rank <= 13;
  const suffix = isTeen ? "th" : (ORDINAL_SUFFIXES[rank % 10] ?? "th");
  return `${rank}${suffix} percentile`;
}

/** Returns "10%" for 0.1 and "0.5%" for 0.005. */
export function formatEpssThreshold(probability: number): string {
  return `${Number((probability * 100).toFixed(1))}%`;
}
