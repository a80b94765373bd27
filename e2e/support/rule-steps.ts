import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

/** Creates the rules one at a time, so that the first is the oldest. */
export async function createRules(api: ApiClient, rules: Schemas["RuleInput"][]): Promise<void> {
  for (const body of rules) await unwrapData(api.POST("/rules", { body }));
}

/** Returns "Rule 1" to "Rule <ruleCount>". */
export function buildRuleInputs(ruleCount: number): Schemas["RuleInput"][] {
  return Array.from({ length: ruleCount }, (_, index) => ({
    name: `Rule ${index + 1}`,
    keywords: [`product ${index + 1}`],
  }));
}
