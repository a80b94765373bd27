import { z } from "zod";

import { readDataFile } from "../../../lib/data-file.ts";
import { buildTermIndex } from "../../../lib/term-index.ts";
import { listTerms, termGroupsSchema } from "../../../lib/term-rules.ts";

const { groups, stopWords } = readDataFile(
  "story-terms.json",
  z.strictObject({ groups: termGroupsSchema, stopWords: z.array(z.string()) }),
);

export const STORY_TERM_INDEX = buildTermIndex({
  roundUp: listTerms(groups, "roundUp"),
  flaw: listTerms(groups, "flaw"),
});

export const STOP_WORDS = new Set(stopWords.flatMap((line) => line.split(" ")));
