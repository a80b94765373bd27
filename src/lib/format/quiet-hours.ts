import { compact } from "es-toolkit";

import type { Schemas } from "@/lib/api/types";

export type QuietHoursSetting = Omit<Schemas["QuietHours"], "timezone">;

/** Returns "Off" or "22:00 to 07:00". */
export function formatQuietPeriod({ enabled, startTime, endTime }: QuietHoursSetting): string {
  return enabled ? `${startTime} to ${endTime}` : "Off";
}

/** Returns "Off" or "22:00 to 07:00, except exploited flaws". */
export function formatQuietHours(setting: QuietHoursSetting): string {
  const hasException = setting.enabled && setting.allowsExploited;
  return formatQuietPeriod(setting) + (hasException ? ", except exploited flaws" : "");
}

/** Returns one line for each of `fields`, such as "From: 22:00". */
export function describeQuietHoursFields(fields: Partial<QuietHoursSetting>): string[] {
  const { enabled, startTime, endTime, allowsExploited } = fields;
  return compact([
    enabled !== undefined && `Quiet hours: ${enabled ? "On" : "Off"}`,
    startTime && `From: ${startTime}`,
    endTime && `Until: ${endTime}`,
    allowsExploited !== undefined && `Allow exploited flaws: ${allowsExploited ? "On" : "Off"}`,
  ]);
}
