import { randomInt } from "node:crypto";

/** Returns an id in a range that the samples do not use. */
export function generateCveId(): string {
  return `CVE-2026-${randomInt(10_000_000, 100_000_000)}`;
}

/** Prefixes `text` with a new CVE id, so that similar titles of other tests form separate stories. */
export function buildUniqueTitle(text: string): string {
  return `${generateCveId()}: ${text}`;
}

/** Returns a word that no other item contains. */
export function generateKeyword(): string {
  return `product${randomInt(10_000_000, 100_000_000)}`;
}
