import { escapeRegExp } from "es-toolkit";
import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";

const WEAKNESS_NAMES = readDataFile("weaknesses.json", z.record(z.string(), z.string()));

/** Broad classes, which records often list before the weakness itself. */
const BROAD_WEAKNESS_IDS = new Set(
  [20, 74, 119, 189, 200, 264, 266, 284, 400, 404, 664, 693, 703, 707].map((id) => `CWE-${id}`),
);

/** Synonyms of weaknesses, then impacts in descending order of severity. */
const PHRASE_PATTERNS = Object.entries({
  "path traversal": /directory traversal|\(dot dot\)|dot dot \(/i,
  "link following": /symlink attack/i,
  "code execution": /code execution|execute (?:arbitrary )?(?:code|commands)/i,
  "privilege escalation":
    /privilege escalation|(?:elevation|escalation) of privilege|(?:gain|obtain|elevate|escalate) (?:\w+ ){0,2}(?:privileges|root)/i,
  "denial of service": /denial[ -]of[ -]service/i,
});

/** Ignores case, hyphens and the spelling of "authorisation". */
function toComparableText(text: string): string {
  return text.toLowerCase().replaceAll("-", " ").replaceAll("ization", "isation");
}

const namesByText = new Map(
  Object.values(WEAKNESS_NAMES).map((name) => [toComparableText(name), name]),
);
const WEAKNESS_PATTERN = new RegExp(
  `\\b(?:${[...namesByText.keys()].map(escapeRegExp).join("|")})\\b`,
);

/** Returns the short name of a CWE id as it reads in mid-sentence, or null for a rare one. */
export function getWeaknessName(weaknessId: string): string | null {
  return WEAKNESS_NAMES[weaknessId] ?? null;
}

/** Returns the most specific weakness id. */
export function selectWeaknessId(weaknessIds: string[]): string | null {
  const namedIds = weaknessIds.filter((id) => id in WEAKNESS_NAMES);
  return (
    namedIds.find((id) => !BROAD_WEAKNESS_IDS.has(id)) ?? namedIds[0] ?? weaknessIds[0] ?? null
  );
}

/** Returns the first weakness that `description` names, else its impact. */
export function findDescribedWeakness(description: string): string | null {
  const text = WEAKNESS_PATTERN.exec(toComparableText(description))?.[0] ?? "";
  const phrase = PHRASE_PATTERNS.find(([, pattern]) => pattern.test(description));
  return namesByText.get(text) ?? phrase?.[0] ?? null;
}
