import { capitalize, compact } from "es-toolkit";

import type { Schemas } from "@/lib/api/types";

export type DigestSchedule = Pick<Schemas["Digest"], "frequency" | "hour" | "weekday">;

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

/** Returns one line for each of `fields`, such as "Time: 08:00". */
export function describeScheduleFields(fields: Partial<DigestSchedule>): string[] {
  const { frequency, weekday, hour } = fields;
  return compact([
    frequency && `Frequency: ${capitalize(frequency)}`,
    weekday && `Day: ${WEEKDAY_NAMES[weekday - 1]}`,
    hour !== undefined && `Time: ${formatHour(hour)}`,
  ]);
}
