import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import {
  findTerms,
  indexTermGroups,
  isRuleSatisfied,
  termGroupsSchema,
  termRuleSchema,
} from "../../lib/term-rules.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import type { Entry } from "./entry.ts";

const { rules, groups } = readDataFile(
  "promotional-terms.json",
  z.strictObject({ rules: z.array(termRuleSchema), groups: termGroupsSchema }),
);

const termIndex = indexTermGroups(groups, rules);

/**
 * Whether the item advertises a product, an event or its publisher, and reports no security event.
 */
export function isPromotionalItem(
  item: Pick<Entry, "kind" | "title" | "summary" | "cveIds">,
  sources: Pick<SourceDefinition, "type">[],
): boolean {
  if (item.kind !== "article" || item.cveIds.length > 0) return false;
  // Announcements of agencies and regulators resemble a company's, but are never promotional.
  if (sources.some(({ type }) => type !== "vendor" && type !== "industry")) return false;
  const foundTerms = findTerms(termIndex, item.title, [item.summary]);
  return rules.some((rule) => isRuleSatisfied(rule, foundTerms));
}
