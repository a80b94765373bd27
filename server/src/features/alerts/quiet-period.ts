import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";

interface QuietSchedule {
  startTime: string;
  endTime: string;
  timezone: string;
}

/** A time that daylight saving skips moves forward by the gap, and a repeated one occurs once. */
function getTimeOfDay(day: TZDate, time: string): number {
  const [hours, minutes] = time.split(":").map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

/** Returns the end of the quiet period that contains `now`, or null outside quiet hours. */
export function findQuietPeriodEnd(
  { startTime, endTime, timezone }: QuietSchedule,
  now: Date,
): Date | null {
  const today = set(new TZDate(now, timezone), { hours: 12 });
  for (const startDay of [addDays(today, -1), today]) {
    const endDay = endTime > startTime ? startDay : addDays(startDay, 1);
    const end = getTimeOfDay(endDay, endTime);
    if (getTimeOfDay(startDay, startTime) <= now.getTime() && now.getTime() < end) {
      return new Date(end);
    }
  }
  return null;
}
