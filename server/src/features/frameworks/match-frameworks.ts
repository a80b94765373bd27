import {
  findTerms,
  type FoundTerms,
  indexTermGroups,
  isRuleSatisfied,
} from "../../lib/term-rules.ts";
import { formatEvidence } from "./format-evidence.ts";
import {
  type ControlTopic,
  FRAMEWORK_DATA,
  type FrameworkDefinition,
  type MatchRule,
} from "./framework-data.ts";
import type { FrameworkMatch } from "./schemas.ts";

type FrameworkInput = {
  title: string;
  summary: string;
  productNames: string[];
  /** Set for an entry from a dedicated regulator's own feed. */
  regulator: { sourceName: string; frameworkIds: string[] } | null;
  isKevListing: boolean;
};

const KEV_EVIDENCE = "Listed in CISA’s Known Exploited Vulnerabilities catalogue";

// NVD lists the vulnerable product first, then products that only bundle it: a library's flaw is
// not in a sector's scope because one of those is an ERP system.
const MAX_PRODUCT_COUNT = 3;

const { frameworks, topics, events, groups } = FRAMEWORK_DATA;

const termIndex = indexTermGroups(groups, [
  ...frameworks.flatMap(({ direct, scope }) => [...direct, ...scope]),
  ...frameworks.flatMap(({ controls }) => controls.flatMap((control) => control.rules)),
  ...[...topics, ...events].map(({ rule }) => rule),
]);

function findEvidence(rules: MatchRule[], foundTerms: FoundTerms): string | undefined {
  const rule = rules.find((candidate) => isRuleSatisfied(candidate, foundTerms));
  return rule && formatEvidence(rule, foundTerms);
}

function findReason(
  framework: FrameworkDefinition,
  { regulator, isKevListing }: FrameworkInput,
  foundTerms: FoundTerms,
): Pick<FrameworkMatch, "matchType" | "evidence"> | null {
  if (regulator?.frameworkIds.includes(framework.id)) {
    return { matchType: "direct", evidence: `Published by ${regulator.sourceName}` };
  }
  for (const matchType of ["direct", "scope"] as const) {
    const evidence = findEvidence(framework[matchType], foundTerms);
    if (evidence) return { matchType, evidence };
  }
  if (isKevListing && framework.matchesKevListings) {
    return { matchType: "control", evidence: KEV_EVIDENCE };
  }
  return null;
}

/** `itemTopics` is in order of precedence; the first that has a control is used. */
function findControl(
  { controls }: FrameworkDefinition,
  itemTopics: ControlTopic[],
  foundTerms: FoundTerms,
): FrameworkMatch["control"] {
  const [control] = [
    ...controls.filter(({ rules }) => rules.some((rule) => isRuleSatisfied(rule, foundTerms))),
    ...itemTopics.flatMap((topic) => controls.filter((each) => each.topics.includes(topic))),
  ];
  return control ? { id: control.id, title: control.title } : null;
}

function listItemTopics(foundTerms: FoundTerms, isKevListing: boolean): ControlTopic[] {
  if (isKevListing) return ["vulnerability"];
  return topics.filter(({ rule }) => isRuleSatisfied(rule, foundTerms)).map(({ topic }) => topic);
}

/** Returns at most one match a framework (direct, else scope, else control), in display order. */
export function matchFrameworks(input: FrameworkInput): FrameworkMatch[] {
  const productNames = input.productNames.slice(0, MAX_PRODUCT_COUNT);
  const foundTerms = findTerms(termIndex, input.title, [input.summary, ...productNames]);
  const itemTopics = listItemTopics(foundTerms, input.isKevListing);
  return frameworks.flatMap((framework) => {
    const reason = findReason(framework, input, foundTerms);
    if (!reason) return [];
    return { id: framework.id, ...reason, control: findControl(framework, itemTopics, foundTerms) };
  });
}
