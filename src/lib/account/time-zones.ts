import { rawTimeZones } from "@vvo/tzdb";
import { getCalendars } from "expo-localization";

import { foldText } from "@/lib/text";

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  city: string;
  description: string;
  searchText: string;
}

function normalizeText(text: string): string {
  return foldText(text).replaceAll("_", " ");
}

/** Returns "New York" for "America/New_York". */
export function formatTimeZone(name: string): string {
  return name.replace(/^.*\//, "").replaceAll("_", " ");
}

const UTC_OPTION: TimeZoneOption = {
  name: "UTC",
  city: "UTC",
  description: "Coordinated Universal Time",
  searchText: "utc gmt coordinated universal time",
};

/** The list is bundled data, because Hermes has no `Intl.supportedValuesOf`. */
const TIME_ZONE_OPTIONS: TimeZoneOption[] = [
  UTC_OPTION,
  ...rawTimeZones
    .map(({ name, countryName, alternativeName, abbreviation, mainCities, group }) => ({
      name,
      city: formatTimeZone(name),
      description: `${countryName} · ${alternativeName}`,
      searchText: normalizeText(
        [name, countryName, alternativeName, abbreviation, ...mainCities, ...group].join(" "),
      ),
    }))
    .sort((first, second) => (first.city < second.city ? -1 : 1)),
];

/** Returns the zones whose name, country, main cities or abbreviation hold every word of `query`. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const words = normalizeText(query).split(/\s+/);
  return TIME_ZONE_OPTIONS.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
}

/** Returns UTC when the device reports no IANA name, because the server would refuse the sign-up. */
export function getDeviceTimeZone(): string {
  const name = getCalendars()[0].timeZone ?? "";
  return rawTimeZones.some(({ group }) => group.includes(name)) ? name : UTC_OPTION.name;
}
