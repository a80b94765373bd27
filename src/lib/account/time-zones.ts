import { rawTimeZones } from "@vvo/tzdb";
import { getCalendars } from "expo-localization";

/** Returns "New York" for "America/New_York". */
export function formatTimeZone(name: string): string {
  return name.replace(/^.*\//, "").replaceAll("_", " ");
}

/**
 * Returns UTC when the device reports no IANA name, because the server would reject the sign-up.
 */
export function getDeviceTimeZone(): string {
  const name = getCalendars()[0].timeZone ?? "";
  return rawTimeZones.some(({ group }) => group.includes(name)) ? name : "UTC";
}
