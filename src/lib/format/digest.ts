import type { Schemas } from "@/lib/api/types";

/** In ISO order: weekday 1 is at index 0. */
export const WEEKDAY_NAMES = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

/** Returns "08:00". */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, "0")}:00`;
}

/** Returns "Off", "Daily, 08:00" or "Mondays, 08:00". */
export function formatDigestSchedule({ frequency, hour, weekday }: Schemas["Digest"]): string {
  if (frequency === "off") return "Off";
  const period = frequency === "daily" ? "Daily" : `${WEEKDAY_NAMES[weekday - 1]}s`;
  return `${period}, ${formatHour(hour)}`;
}
