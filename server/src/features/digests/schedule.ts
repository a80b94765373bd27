import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { getISODay } from "date-fns/getISODay";
import { isSameDay } from "date-fns/isSameDay";
import { set } from "date-fns/set";
import { subHours } from "date-fns/subHours";

import type { DigestSettingRow } from "./tables.ts";

type Schedule = Pick<DigestSettingRow, "frequency" | "hour" | "weekday" | "lastScheduledAt">;

/** An hour that daylight saving skips becomes the next hour, or the previous one if it is 23. */
function getHourOfDay(day: TZDate, hour: number): TZDate {
  const time = set(day, { hours: hour, minutes: 0, seconds: 0, milliseconds: 0 });
  return isSameDay(day, time) ? time : subHours(time, 1);
}

/**
 * Returns the first send time after `now`, or null when the digest is off. A local day never gets
 * a second digest, whether its hour repeats at the end of daylight saving or the user changed it.
 */
export function getNextSendTime(schedule: Schedule, timezone: string, now: Date): Date | null {
  const { frequency, hour, weekday, lastScheduledAt } = schedule;
  if (frequency === "off") return null;

  const localNoon = set(new TZDate(now, timezone), { hours: 12 });
  for (let dayOffset = 0; ; dayOffset += 1) {
    const day = addDays(localNoon, dayOffset);
    const sendTime = getHourOfDay(day, hour);
    const isSendDay = frequency === "daily" || getISODay(day) === weekday;
    const hasDigest = lastScheduledAt !== null && isSameDay(day, lastScheduledAt);
    if (isSendDay && !hasDigest && sendTime > now) return new Date(sendTime.getTime());
  }
}
