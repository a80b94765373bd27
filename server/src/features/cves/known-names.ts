import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";

const knownNameSchema = z.strictObject({
  name: z.string().min(1),
  cveIds: z.array(z.string().regex(/^CVE-\d{4}-\d{4,}$/)).min(1),
});

/** The names by which practitioners know a flaw or an exploit chain. */
const KNOWN_NAMES = readDataFile("cve-names.json", z.array(knownNameSchema));

export function listKnownNames(cveId: string): string[] {
  return KNOWN_NAMES.filter(({ cveIds }) => cveIds.includes(cveId)).map(({ name }) => name);
}
