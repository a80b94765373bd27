/** Formats a probability from 0 to 1. Rounding never yields "0.0%" or "100.0%". */
export function formatEpss(score: number): string {
  if (score < 0.001) return "<0.1%";
  if (score > 0.999) return ">99.9%";
  // Integer billionths represent a half exactly: in binary floating point, 0.5005 * 1000 is just
  // below 500.5.
  const perMille = Math.round(Math.round(score * 1e9) / 1e6);
  return `${(perMille / 10).toFixed(1)}%`;
}
