import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { truncateText } from "../../lib/plain-text.ts";
import type { CveFacts } from "./cve-facts.ts";

const CHANGE_NOTE_PATTERNS = readDataFile(
  "change-notes.json",
  z.array(z.strictObject({ pattern: z.string(), example: z.string() })),
).map(({ pattern }) => new RegExp(pattern, "i"));

/**
 * Drops a summary that only describes an edit of the advisory. An article about one CVE that is
 * left without a summary gets the CVE's description, once it is stored.
 */
export function deriveArticleSummary(summary: string, cves: CveFacts[]): string {
  const isChangeNote = CHANGE_NOTE_PATTERNS.some((pattern) => pattern.test(summary));
  if (summary !== "" && !isChangeNote) return summary;
  const [cve] = cves;
  return cve && cves.length === 1 && !cve.isRejected ? truncateText(cve.description) : "";
}
