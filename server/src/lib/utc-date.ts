/** The UTC date of `time`, as `YYYY-MM-DD`. Such dates compare correctly as strings. */
export function toUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}
