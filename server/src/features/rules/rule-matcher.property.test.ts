import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { conditionsArbitrary, itemArbitrary } from "../../../test/rule-arbitraries.ts";
import type { MatchFields } from "../items/item-change.ts";
import { createRuleMatcher, EMPTY_CONDITIONS, type RuleConditions } from "./rule-matcher.ts";

// A reference implementation of docs/alerts.md for the generated alphabet. It shares no code with
// the matcher.
const EQUIVALENTS: Record<string, string> = {
  é: "e",
  É: "E",
  "\u0301": "",
  "‑": "-",
  "–": "-",
  _: " ",
  "\u00a0": " ",
  "\n": " ",
};

function normalizeText(text: string) {
  const characters = Array.from(text, (character) => EQUIVALENTS[character] ?? character);
  return characters.join("").split(" ").filter(Boolean).join(" ");
}

function containsWord(text: string, word: string) {
  return Array.from(text).some((_, start) => {
    const found = text.slice(start, start + word.length);
    if (found.toLowerCase() !== word) return false;
    const [before, after] = [text[start - 1] ?? " ", text[start + word.length] ?? " "];
    const startsCapitals = (/[a-z]/.test(before) && /^[A-Z]/.test(found)) || /^\.[A-Z]/.test(found);
    const endsName = startsCapitals && found === found.toUpperCase();
    const endsWord = !/[a-z0-9]/i.test(after) || !/[a-z0-9]$/.test(word);
    return endsWord && (!/[a-z0-9]/i.test(before) || endsName);
  });
}

function containsKeyword(keyword: string, texts: string[], cveIds: string[]) {
  const word = normalizeText(keyword.replaceAll('"', "")).toLowerCase();
  if (/^cve-\d{4}-\d{4,}$/.test(word)) return cveIds.includes(word.toUpperCase());
  return texts
    .map(normalizeText)
    .some((text) =>
      keyword.startsWith('"') ? containsWord(text, word) : text.toLowerCase().includes(word),
    );
}

function isReferenceMatch(rule: RuleConditions, item: MatchFields) {
  const allTexts = [item.title, item.summary, ...item.productNames];
  const keywordTexts = rule.productsOnly ? item.productNames : allTexts;
  const levels = ["none", "poc", "weaponized", "active"];
  const isEmptyOr = <Value>(values: Value[], test: (value: Value) => boolean) =>
    values.length === 0 || values.some(test);
  return (
    isEmptyOr(rule.keywords, (keyword) => containsKeyword(keyword, keywordTexts, item.cveIds)) &&
    !rule.excludeKeywords.some((keyword) => containsKeyword(keyword, allTexts, item.cveIds)) &&
    isEmptyOr(rule.productIds, (id) => item.products.some((product) => product.id === id)) &&
    isEmptyOr(rule.sourceIds, (id) => item.sourceIds.includes(id)) &&
    isEmptyOr(rule.severities, (severity) => item.severity === severity) &&
    isEmptyOr(rule.frameworks, (id) => item.frameworks.includes(id)) &&
    (item.kev || !rule.kevOnly) &&
    (item.kev ||
      levels.indexOf(item.exploitation) >= levels.indexOf(rule.minExploitation ?? "none")) &&
    (item.kev || rule.minEpss === null || (item.epss ?? -1) >= rule.minEpss)
  );
}

// The number of keywords selects the string search algorithm.
it.each([0, 200])(
  "matches like the reference implementation, with %i other keywords",
  (keywordCount) => {
    const otherRule = { ...EMPTY_CONDITIONS, keywords: range(keywordCount).map((id) => `x${id}`) };
    let keywordMatchCount = 0;
    const rulesArbitrary = fc.array(conditionsArbitrary, { minLength: 10, maxLength: 30 });

    fc.assert(
      fc.property(rulesArbitrary, itemArbitrary, (rules, item) => {
        const matches = createRuleMatcher([...rules, otherRule])(item);
        const expectedRules = rules.filter((rule) => isReferenceMatch(rule, item));
        keywordMatchCount += expectedRules.filter((rule) => rule.keywords.length > 0).length;
        expect(rules.filter((rule) => matches.has(rule))).toEqual(expectedRules);
      }),
      { seed: 20_270_110, numRuns: 1000 },
    );
    expect(keywordMatchCount).toBeGreaterThan(500);
  },
);
