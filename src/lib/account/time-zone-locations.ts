import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { cityMapping } from "city-timezones";
import { countries, type ICountry } from "countries-list";
import { compact, groupBy, sumBy } from "es-toolkit";

import { formatTimeZone } from "@/lib/account/time-zones";

type City = (typeof cityMapping)[number];

/** The part of a city, region or country that is in one time zone. */
export interface ZoneLocation {
  /** The zone's IANA name. */
  zoneName: string;
  /** Describes the match: "Boston, United States · Eastern Time". */
  description: string;
  names: string[];
  /** Words that may accompany a name in a query, as in "Portland, Maine". */
  qualifiers: string[];
  population: number;
}

/** Common aliases that the data packages lack. */
const EXTRA_NAMES: Record<string, string[]> = {
  "America/Los_Angeles": ["Bay Area", "LA", "SF", "Silicon Valley", "West Coast"],
  "America/New_York": ["East Coast", "New England", "NYC"],
  "Asia/Kolkata": ["Bangalore", "Bombay"],
  "Europe/London": ["England", "Northern Ireland", "Scotland", "Wales"],
};

const UTC_LOCATION: ZoneLocation = {
  zoneName: "UTC",
  description: "Coordinated Universal Time",
  names: ["UTC", "GMT", "Coordinated Universal Time", "Zulu"],
  qualifiers: [],
  population: Number.MAX_SAFE_INTEGER,
};

function listCountryNames({ countryCode, countryName }: RawTimeZone): string[] {
  const country = (countries as Record<string, ICountry | undefined>)[countryCode];
  return compact([countryName, country?.name, country?.native, ...(country?.alias ?? [])]);
}

function listZoneLocations(zone: RawTimeZone, cities: City[]): ZoneLocation[] {
  const countryNames = listCountryNames(zone);
  const zoneCity = formatTimeZone(zone.name);
  const zonePopulation = sumBy(cities, ({ pop }) => pop);

  function createLocation(
    name: string,
    population: number,
    regionNames: string[] = [],
  ): ZoneLocation {
    const label = name === zoneCity ? zone.countryName : `${name}, ${zone.countryName}`;
    return {
      zoneName: zone.name,
      description: `${label} · ${zone.alternativeName}`,
      names: [name],
      qualifiers: [...regionNames, ...countryNames],
      population,
    };
  }

  const { name, group, alternativeName, abbreviation, dstAbbreviation, mainCities } = zone;
  const zoneNames = [
    name,
    zoneCity,
    ...group,
    ...group.map(formatTimeZone),
    alternativeName,
    abbreviation,
    dstAbbreviation,
  ];
  const regions = Object.entries(groupBy(cities, ({ province }) => province || zoneCity));
  return [
    {
      ...createLocation(zoneCity, zonePopulation),
      names: compact([...zoneNames, ...countryNames]),
    },
    ...(EXTRA_NAMES[name] ?? []).map((extraName) => createLocation(extraName, zonePopulation)),
    ...cities.map(({ city, pop, province, state_ansi: stateCode }) =>
      createLocation(city, pop, compact([province, stateCode])),
    ),
    ...mainCities.map((city) => createLocation(city, 0)),
    ...regions.map(([region, regionCities]) =>
      createLocation(
        region,
        sumBy(regionCities, ({ pop }) => pop),
      ),
    ),
  ];
}

/** The zones are bundled data, because Hermes has no `Intl.supportedValuesOf`. */
export function listLocations(): ZoneLocation[] {
  const citiesByZoneName = groupBy(cityMapping, ({ timezone }) => timezone);
  const zoneLocations = rawTimeZones.flatMap((zone) => {
    // A group can also include other countries' zones with the same UTC offsets.
    const cities = zone.group
      .flatMap((name) => citiesByZoneName[name] ?? [])
      .filter(({ iso2, timezone }) => iso2 === zone.countryCode || timezone === zone.name);
    return listZoneLocations(zone, cities);
  });
  return [UTC_LOCATION, ...zoneLocations];
}
