import { keyBy, mapValues } from "es-toolkit";
import { z } from "zod";

import { buildTermIndex, findTermMatches, type TermIndex, type TermMatch } from "./term-index.ts";

/** No other term can start inside a term of this group: "Red Sox" suppresses "Sox". */
const IGNORED_GROUP = "ignored";

const groupNamesSchema = z.array(z.string()).default([]);

/** Each line lists comma-separated terms; `@name` includes the terms of another group. */
export const termGroupsSchema = z.record(z.string(), z.array(z.string().min(1)).min(1));

/**
 * Satisfied when every `in…` group occurs and no `notIn…` group does. "Text" includes the title.
 */
export const termRuleSchema = z.strictObject({
  inTitle: groupNamesSchema,
  inText: groupNamesSchema,
  notInTitle: groupNamesSchema,
  notInText: groupNamesSchema,
});

type TermGroups = z.infer<typeof termGroupsSchema>;
export type TermRule = z.infer<typeof termRuleSchema>;

/** The first phrase, as the item spells it, that each group matched. */
export type FoundTerms = { inTitle: Map<string, string>; inText: Map<string, string> };

export function listTerms(groups: TermGroups, groupName: string): string[] {
  const lines = groups[groupName];
  if (!lines) throw new Error(`Term group "${groupName}" is not defined`);
  return lines
    .flatMap((line) => line.split(","))
    .map((term) => term.trim())
    .flatMap((term) => (term.startsWith("@") ? listTerms(groups, term.slice(1)) : [term]));
}

/** Indexes the groups that `rules` use. Throws if a rule names a group that is not defined. */
export function indexTermGroups(groups: TermGroups, rules: TermRule[]): TermIndex {
  const groupNames = rules.flatMap((rule) => [
    ...rule.inTitle,
    ...rule.inText,
    ...rule.notInTitle,
    ...rule.notInText,
  ]);
  const usedGroups = keyBy([IGNORED_GROUP, ...groupNames], (groupName) => groupName);
  return buildTermIndex(mapValues(usedGroups, (groupName) => listTerms(groups, groupName)));
}

function findPhrases(index: TermIndex, text: string): Map<string, string> {
  const matches = findTermMatches(index, text).sort(compareMatches);
  const phrases = new Map<string, string>();
  let ignoredEnd = 0;
  for (const { groupName, start, end } of matches) {
    if (groupName === IGNORED_GROUP) ignoredEnd = Math.max(ignoredEnd, end);
    if (start >= ignoredEnd && !phrases.has(groupName))
      phrases.set(groupName, text.slice(start, end));
  }
  return phrases;
}

/** Orders by position, then longest first, so an ignored phrase precedes the terms inside it. */
function compareMatches(first: TermMatch, second: TermMatch): number {
  return (
    first.start - second.start ||
    second.end - first.end ||
    Number(second.groupName === IGNORED_GROUP) - Number(first.groupName === IGNORED_GROUP)
  );
}

/** A term never spans two of the texts. */
export function findTerms(index: TermIndex, title: string, otherTexts: string[]): FoundTerms {
  const inTitle = findPhrases(index, title);
  const inText = new Map(inTitle);
  for (const text of otherTexts) {
    for (const [groupName, phrase] of findPhrases(index, text)) {
      if (!inText.has(groupName)) inText.set(groupName, phrase);
    }
  }
  return { inTitle, inText };
}

export function isRuleSatisfied(rule: TermRule, { inTitle, inText }: FoundTerms): boolean {
  return (
    rule.inTitle.every((groupName) => inTitle.has(groupName)) &&
    rule.inText.every((groupName) => inText.has(groupName)) &&
    !rule.notInTitle.some((groupName) => inTitle.has(groupName)) &&
    !rule.notInText.some((groupName) => inText.has(groupName))
  );
}
