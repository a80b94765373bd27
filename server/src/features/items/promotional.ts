import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import {
  findTerms,
  indexTermGroups,
  isRuleSatisfied,
  termGroupsSchema,
  termRuleSchema,
} from "../../lib/term-rules.ts";
import type { Entry } from "./entry.ts";

const { rules, groups } = readDataFile(
  "promotional-terms.json",
  z.strictObject({ rules: z.array(termRuleSchema), groups: termGroupsSchema }),
);

const termIndex = indexTermGroups(groups, rules);

/** Whether the item sells a product, an event or its publisher, and reports no security event. */
export function isPromotionalItem(
  item: Pick<Entry, "kind" | "title" | "summary" | "cveIds">,
): boolean {
  if (item.kind !== "article" || item.cveIds.length > 0) return false;
  const foundTerms = findTerms(termIndex, item.title, [item.summary]);
  return rules.some((rule) => isRuleSatisfied(rule, foundTerms));
}
