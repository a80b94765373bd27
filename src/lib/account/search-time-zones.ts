import { memoize, once, orderBy, uniqBy } from "es-toolkit";

import { listLocations, type ZoneLocation } from "@/lib/account/time-zone-locations";
import { formatTimeZone } from "@/lib/account/time-zones";
import { foldText } from "@/lib/text";

export type TimeZoneOption = Pick<ZoneLocation, "zoneName" | "description">;

/** Each word of a name or qualifier is preceded by a space, so a substring test finds a prefix. */
interface IndexEntry extends ZoneLocation {
  nameText: string;
  fullText: string;
}

/** Words that people add to a name, as in "the Netherlands" or "Pacific Standard Time". */
const FILLER_WORDS = new Set(["the", "standard", "daylight", "time", "zone", "timezone"]);

/** Returns " st louis" for "St. Louis" and "Saint-Louis", and " uk" for "U.K.". */
function normalizeName(name: string): string {
  return foldText(name)
    .replaceAll(/[.'’]/g, "")
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== "" && !FILLER_WORDS.has(word))
    .map((word) => (word === "saint" ? " st" : ` ${word}`))
    .join("");
}

const getLocations = once(listLocations);

/** Built at the first keystroke, so that the screen opens without it. */
const getIndex = once((): IndexEntry[] => {
  const normalizeOnce = memoize(normalizeName);
  return getLocations().map((location) => {
    const names = location.names.map(normalizeOnce);
    const nameText = names.join("");
    const fullText = nameText + location.qualifiers.map(normalizeOnce).join("");
    return { ...location, names, nameText, fullText };
  });
});

/** 3 for a whole name, 2 for the start of one, 1 for word prefixes in any order, 0 for no match. */
function scoreEntry(
  { names, nameText, fullText }: IndexEntry,
  query: string,
  words: string[],
): number {
  if (!words.every((word) => fullText.includes(word))) return 0;
  if (names.includes(query)) return 3;
  if (names.some((name) => name.startsWith(query))) return 2;
  return words.some((word) => nameText.includes(word)) ? 1 : 0;
}

/**
 * Returns the zones that match `text`, by match score and then population; all zones for an empty
 * `text`.
 */
export function searchTimeZones(text: string): TimeZoneOption[] {
  const query = normalizeName(text);
  if (query === "") {
    const options = uniqBy(getLocations(), ({ zoneName }) => zoneName);
    return orderBy(
      options,
      [({ zoneName }) => zoneName !== "UTC", ({ zoneName }) => formatTimeZone(zoneName)],
      ["asc"],
    );
  }
  const words = query.split(/(?= )/);
  const matches = getIndex()
    .map((entry) => ({ entry, score: scoreEntry(entry, query, words) }))
    .filter(({ score }) => score > 0);
  const entries = orderBy(matches, ["score", ({ entry }) => entry.population], ["desc"]);
  return uniqBy(
    entries.map(({ entry }) => entry),
    ({ zoneName }) => zoneName,
  );
}
