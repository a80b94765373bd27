import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";

const FOOTER_PATTERNS = readDataFile(
  "boilerplate.json",
  z.array(z.strictObject({ pattern: z.string(), example: z.string() })),
).map(({ pattern }) => new RegExp(pattern));

const HEADING_PATTERN =
  /^(?:Overview|Executive Summary|Summary|Introduction):? (?=[A-Z])(?!Of |To )/;

/** Marks an excerpt that ends inside a sentence. */
const EXCERPT_MARK_PATTERN = /[\s,;:]*\[(?:…|\.\.\.)\]$/;

/**
 * Removes the text that publishers add before or after every summary. It runs when an item is
 * derived, and not when a feed is parsed, so a new pattern applies to stored items and changes no
 * entry's fingerprint.
 */
export function stripBoilerplate(summary: string): string {
  const body = FOOTER_PATTERNS.reduce((text, pattern) => text.replace(pattern, ""), summary);
  return body.replace(HEADING_PATTERN, "").replace(EXCERPT_MARK_PATTERN, "…");
}
