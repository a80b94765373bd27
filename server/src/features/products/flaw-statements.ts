import { uniq } from "es-toolkit";

import { truncateText } from "../../lib/plain-text.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import { buildGroupPattern } from "./product-terms.ts";

export type Publisher = Pick<SourceDefinition, "type" | "vendor">;

const MAX_STATEMENT_LENGTH = 1000;
const MAX_STATEMENTS_LENGTH = 6000;

const SENTENCE_END_PATTERN = /(?<=(?:[\p{Ll}\d)”"]|\p{Lu}{2})[.!?]) (?=[\p{Lu}“"])|\n/u;
const DENIAL_PATTERN = new RegExp(buildGroupPattern("denial"), "i");
export const STATEMENT_PATTERN = new RegExp(
  `${buildGroupPattern("flawOrFix")}|${buildGroupPattern("affected")}`,
  "i",
);

/** Omits sentences that state that a product is not affected. */
export function listSentences(text: string): string[] {
  return text.split(SENTENCE_END_PATTERN).filter((sentence) => !DENIAL_PATTERN.test(sentence));
}

export function publishesAdvisories({ type, vendor }: Publisher): boolean {
  return vendor !== undefined || type === "government" || type === "international";
}

/** The distinct `statements`, up to a total length. */
export function limitStatements(statements: string[]): string[] {
  let totalLength = 0;
  return uniq(statements).filter(({ length }) => {
    totalLength += length;
    return totalLength <= MAX_STATEMENTS_LENGTH;
  });
}

/**
 * The sentences of an advisory that mention a flaw or affected products. They are stored as text,
 * not as product ids, so that reclassification finds the products of a later curated file in them.
 */
export function extractFlawStatements(text: string, publisher: Publisher): string[] {
  if (!publishesAdvisories(publisher)) return [];
  const statements = listSentences(text)
    .filter((sentence) => STATEMENT_PATTERN.test(sentence))
    .map((sentence) => truncateText(sentence, MAX_STATEMENT_LENGTH));
  return limitStatements(statements);
}
