import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { type Severity, severitySchema } from "../../lib/severity.ts";
import {
  findTerms,
  indexTermGroups,
  isRuleSatisfied,
  termGroupsSchema,
  termRuleSchema,
} from "../../lib/term-rules.ts";
import { type SourceType, sourceTypeSchema } from "../sources/source-definition.ts";

const levelSchema = z.strictObject({
  severity: severitySchema,
  description: z.string(),
  sourceTypes: z.array(sourceTypeSchema).optional(),
  rules: z.array(termRuleSchema).min(1),
});

const { levels, groups } = readDataFile(
  "severity-terms.json",
  z.strictObject({ levels: z.array(levelSchema), groups: termGroupsSchema }),
);

const termIndex = indexTermGroups(
  groups,
  levels.flatMap((level) => level.rules),
);

type SeverityInput = { title: string; summary: string; sourceType: SourceType };

/**
 * For items with no CVSS score and no stated severity. The first level that applies is returned.
 */
export function estimateSeverity({ title, summary, sourceType }: SeverityInput): Severity {
  const foundTerms = findTerms(termIndex, title, [summary]);
  const level = levels.find(
    ({ sourceTypes, rules }) =>
      (sourceTypes?.includes(sourceType) ?? true) &&
      rules.some((rule) => isRuleSatisfied(rule, foundTerms)),
  );
  return level?.severity ?? "unknown";
}
