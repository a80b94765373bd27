/** Formats a probability from 0 to 1. Rounding never yields "0.0%" or "100.0%". */
export function formatEpss(score: number): string {
  if (score < 0.001) return "<0.1%";
  if (score > 0.999) return ">99.9%";
  return `${(score * 100).toFixed(1)}%`;
}
