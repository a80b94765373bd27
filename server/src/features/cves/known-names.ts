import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { toNameKey } from "../products/name-key.ts";

const knownNameSchema = z.strictObject({
  name: z.string().min(1),
  aliases: z.array(z.string().min(1)).default([]),
  cveIds: z.array(z.string().regex(/^CVE-\d{4}-\d{4,}$/)).min(1),
});

/** The common names of vulnerabilities and exploit chains. */
const KNOWN_NAMES = readDataFile("cve-names.json", z.array(knownNameSchema));

/** Words that users append to a name, as in "heartbleed bug". */
const GENERIC_WORDS = new Set([
  "the",
  "cve",
  "bug",
  "flaw",
  "vuln",
  "vulnerability",
  "exploit",
  "attack",
]);

const CVE_IDS_BY_KEY = new Map(
  KNOWN_NAMES.flatMap(({ name, aliases, cveIds }) =>
    [name, ...aliases].map((text) => [toNameKey(text), cveIds] as const),
  ),
);

/** `words` are in lower case, and must be the whole name: some names are also ordinary words. */
export function findCveIdsByName(words: string[]): string[] {
  const key = toNameKey(words.filter((word) => !GENERIC_WORDS.has(word)).join(""));
  return CVE_IDS_BY_KEY.get(key) ?? [];
}

export function listKnownNames(cveId: string): string[] {
  return KNOWN_NAMES.filter(({ cveIds }) => cveIds.includes(cveId)).map(({ name }) => name);
}
