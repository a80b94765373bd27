import { type FoundTerms, isRuleSatisfied } from "../../lib/term-rules.ts";
import { FRAMEWORK_DATA, type MatchRule, PLACEHOLDER_PATTERN } from "./framework-data.ts";

function findEventName(foundTerms: FoundTerms): string {
  return (
    FRAMEWORK_DATA.events.find(({ rule }) => isRuleSatisfied(rule, foundTerms))?.name ?? "Threat"
  );
}

/** Fills in the `reason` of a satisfied rule: "Vulnerability involving grid equipment (“Substation”)". */
export function formatEvidence({ reason }: MatchRule, foundTerms: FoundTerms): string {
  return reason.replaceAll(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
    name === "event" ? findEventName(foundTerms) : `“${foundTerms.inText.get(name)}”`,
  );
}
