import { tzOffset } from "@date-fns/tz";
import { addMinutes } from "date-fns/addMinutes";
import { isValid } from "date-fns/isValid";

/** Abbreviations that `Date` does not parse. It parses UTC, GMT and those of North America. */
const OFFSETS_BY_ABBREVIATION: Record<string, string> = {
  WET: "+0000",
  WEST: "+0100",
  BST: "+0100",
  CET: "+0100",
  CEST: "+0200",
  EET: "+0200",
  EEST: "+0300",
  HKT: "+0800",
  SGT: "+0800",
  JST: "+0900",
  KST: "+0900",
  AEST: "+1000",
  AEDT: "+1100",
  NZST: "+1200",
  NZDT: "+1300",
};

/**
 * `Date` also accepts the ambiguous "01/02/2027" and "Week 1", so a date must start like one of
 * these.
 */
const UNAMBIGUOUS_DATE_PATTERN =
  /^(?:19|20)\d\d[-/]\d\d[-/]\d\d|^(?:[a-z]+,? )?(?:\d\d?[ -][a-z]{3,9}\.?|[a-z]{3,9}\.? \d\d?),?[ -]\d\d/i;
const ZONE_PATTERN = /\d:\d\d.*(?:[+-]\d\d:?\d\d|Z$|\b(?:UTC?|GMT|[ECMP][SD]T)\b)/i;
const EARLIEST_YEAR = 1990;

function parseInTimeZone(text: string, timeZone: string): Date {
  const wallTime = new Date(`${text.replace(/(?<=\d)T(?=\d)/, " ")} UTC`);
  const estimate = addMinutes(wallTime, -tzOffset(timeZone, wallTime));
  // The second lookup corrects the hours around a daylight-saving change.
  return addMinutes(wallTime, -tzOffset(timeZone, estimate));
}

/** Returns null for an unreadable date. One that states no zone is read in `timeZone`. */
export function parseFeedDate(published: string, timeZone: string): Date | null {
  const text = published
    .replace(/\||\s-\s|\bat\b/g, " ")
    .replace(/^(\d\d)\.(\d\d)\.(\d{4})/, "$3-$2-$1")
    .replace(/(?<=\d)(?:st|nd|rd|th)\b/, "")
    .replace(/(?<=\d)(?=[ap]m\b)/i, " ")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[A-Z]{3,4}$/, (zone) => OFFSETS_BY_ABBREVIATION[zone] ?? zone);
  if (!UNAMBIGUOUS_DATE_PATTERN.test(text)) return null;

  const date = ZONE_PATTERN.test(text) ? new Date(text) : parseInTimeZone(text, timeZone);
  return isValid(date) && date.getUTCFullYear() >= EARLIEST_YEAR ? date : null;
}
