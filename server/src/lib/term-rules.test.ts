import { describe, expect, it } from "vitest";

import { findTerms, indexTermGroups, isRuleSatisfied, termRuleSchema } from "./term-rules.ts";

const groups = {
  ignored: ["heart attack"],
  attack: ["attack, intrusion", "data breach"],
  threat: ["@attack, flaw"],
  drill: ["drill"],
};

function checkRule(ruleData: object, title: string, summary = "") {
  const rule = termRuleSchema.parse(ruleData);
  return isRuleSatisfied(rule, findTerms(indexTermGroups(groups, [rule]), title, [summary]));
}

describe("term rules", () => {
  it.each([
    ["inText accepts the title", { inText: ["attack"] }, "Attack", "", true],
    ["inText accepts the summary", { inText: ["attack"] }, "News", "An intrusion", true],
    ["inText needs every group", { inText: ["attack", "drill"] }, "Attack", "", false],
    ["inTitle does not read the summary", { inTitle: ["attack"] }, "News", "An attack", false],
    ["notInText reads the summary", { notInText: ["drill"] }, "Attack", "A drill", false],
    ["notInTitle does not read the summary", { notInTitle: ["drill"] }, "Attack", "A drill", true],
  ])("%s", (_name, rule, title, summary, expected) => {
    expect(checkRule(rule, title, summary)).toBe(expected);
  });

  it("includes the terms of a referenced group", () => {
    expect(checkRule({ inText: ["threat"] }, "Intrusion")).toBe(true);
  });

  it("skips a term inside an ignored phrase", () => {
    expect(checkRule({ inText: ["attack"] }, "Heart attack study")).toBe(false);
  });

  it("still finds that term elsewhere in the text", () => {
    expect(checkRule({ inText: ["attack"] }, "Heart attack clinic under attack")).toBe(true);
  });

  it("does not join the end of the title to the start of the summary", () => {
    expect(checkRule({ inText: ["attack"] }, "Open data", "Breach of contract")).toBe(false);
  });

  it("rejects a rule that names an undefined group", () => {
    expect(() => checkRule({ inText: ["atack"] }, "")).toThrow('Term group "atack" is not defined');
  });
});
