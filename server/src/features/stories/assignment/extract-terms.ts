import { deburr, round } from "es-toolkit";
import { stemmer } from "stemmer";

import { STOP_WORDS } from "./story-terms.ts";

const TITLE_WEIGHT = 1.25;
const NAME_FACTOR = 1.4;

/** A summary states the event first, and its background later. */
const HALF_WEIGHT_POSITION = 30;

/** A number keeps its separators, so that "30,000" and "7.1.1" are one word each. */
const WORD_PATTERN = /\p{N}+(?:[.,]\p{N}+)+|[\p{L}\p{N}]+/gu;

const YEAR_PATTERN = /^20\d\d$/;

/** Capitalised words inside a sentence. Many titles are in Title Case, so only summaries count. */
const CAPITALISED_PATTERN = /(?<=[\p{Ll},])(?: \p{Lu}[\p{L}\p{N}]*)+/gu;

/** A name that is recognisable by its mixed case, such as "NetScaler" or "Log4Shell". */
const MIXED_CASE_PATTERN = /\p{Lu}\p{Ll}+[\p{Lu}\p{N}][\p{L}\p{N}]*/gu;

/** A stemmed word and its weight in one text. */
export type TermWeight = [term: string, weight: number];

function listStems(text: string): string[] {
  return (deburr(text).toLowerCase().match(WORD_PATTERN) ?? [])
    .filter((word) => word.length > 1 && !STOP_WORDS.has(word) && !YEAR_PATTERN.test(word))
    .map(stemmer);
}

function listNames(title: string, summary: string): string[] {
  return [
    ...(summary.match(CAPITALISED_PATTERN) ?? []),
    ...(`${title} ${summary}`.match(MIXED_CASE_PATTERN) ?? []),
  ];
}

/**
 * The distinct stems of an article. Names, the title and the summary's start have higher weights.
 */
export function extractTerms(title: string, summary: string): TermWeight[] {
  const weights = new Map(listStems(title).map((stem) => [stem, TITLE_WEIGHT]));
  for (const [position, stem] of listStems(summary).entries()) {
    if (!weights.has(stem)) weights.set(stem, 1 / (1 + position / HALF_WEIGHT_POSITION));
  }
  const nameStems = new Set(listStems(listNames(title, summary).join(" ")));
  return [...weights].map(([stem, weight]) => [
    stem,
    round(nameStems.has(stem) ? weight * NAME_FACTOR : weight, 2),
  ]);
}
