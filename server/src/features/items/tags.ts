import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import {
  findTerms,
  indexTermGroups,
  isRuleSatisfied,
  termGroupsSchema,
  termRuleSchema,
} from "../../lib/term-rules.ts";

const { tags, groups } = readDataFile(
  "tags.json",
  z.strictObject({
    tags: z.array(
      z.strictObject({ id: z.string(), name: z.string(), rules: z.array(termRuleSchema).min(1) }),
    ),
    groups: termGroupsSchema,
  }),
);

const termIndex = indexTermGroups(
  groups,
  tags.flatMap((tag) => tag.rules),
);

export const TAGS = tags.map(({ id, name }) => ({ id, name }));

/** Returns tag ids in the order of `TAGS`. */
export function findTags({ title, summary }: { title: string; summary: string }): string[] {
  const foundTerms = findTerms(termIndex, title, [summary]);
  return tags
    .filter((tag) => tag.rules.some((rule) => isRuleSatisfied(rule, foundTerms)))
    .map((tag) => tag.id);
}
