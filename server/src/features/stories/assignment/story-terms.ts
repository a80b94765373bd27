import { stemmer } from "stemmer";
import { z } from "zod";

import { readDataFile } from "../../../lib/data-file.ts";
import { buildTermIndex } from "../../../lib/term-index.ts";
import { listTerms, termGroupsSchema } from "../../../lib/term-rules.ts";

const { groups, stopWords } = readDataFile(
  "story-terms.json",
  z.strictObject({ groups: termGroupsSchema, stopWords: z.array(z.string()) }),
);

const commonWords = readDataFile(
  "common-words.json",
  z.array(z.strictObject({ share: z.number().min(0).max(1), words: z.array(z.string()) })),
);

function splitLines(lines: string[]): string[] {
  return lines.flatMap((line) => line.split(" "));
}

export const STORY_TERM_INDEX = buildTermIndex({
  roundUp: listTerms(groups, "roundUp"),
  flaw: listTerms(groups, "flaw"),
});

export const STOP_WORDS = new Set(splitLines(stopWords));

/** For each common stem, the share of security news articles that contain it. */
export const COMMON_STEM_SHARES = new Map(
  commonWords.flatMap(({ share, words }) =>
    splitLines(words).map((word) => [stemmer(word), share] as const),
  ),
);
