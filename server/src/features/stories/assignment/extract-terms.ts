import { deburr } from "es-toolkit";
import { stemmer } from "stemmer";

import { STOP_WORDS } from "./story-terms.ts";

const TITLE_WEIGHT = 1.5;

/** A number keeps its separators, so that "30,000" and "7.1.1" are one word each. */
const WORD_PATTERN = /\p{N}+(?:[.,]\p{N}+)+|[\p{L}\p{N}]+/gu;

/** A stemmed word and its weight in one text. */
export type TermWeight = [term: string, weight: number];

function listStems(text: string): string[] {
  return (deburr(text).toLowerCase().match(WORD_PATTERN) ?? [])
    .filter((word) => word.length > 1 && !STOP_WORDS.has(word))
    .map(stemmer);
}

export function extractTerms(title: string, summary: string): TermWeight[] {
  const weights = new Map(listStems(summary).map((stem) => [stem, 1]));
  for (const stem of listStems(title)) weights.set(stem, TITLE_WEIGHT);
  return [...weights];
}
