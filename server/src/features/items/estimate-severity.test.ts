import { describe, expect, it } from "vitest";

import type { SourceType } from "../sources/source-definition.ts";
import { estimateSeverity } from "./estimate-severity.ts";

function estimateFromText(title: string, summary = "", sourceType: SourceType = "industry") {
  return estimateSeverity({ title, summary, sourceType });
}

describe("estimateSeverity", () => {
  it.each([
    "Mail server flaw is being actively exploited",
    "Hackers exploit file transfer bug to plant web shells",
    "Phone maker patches two zero-days used in targeted attacks",
    "Agency adds three entries to Known Exploited Vulnerabilities list",
  ])("rates current exploitation as critical: %s", (title) => {
    expect(estimateFromText(title)).toBe("critical");
  });

  it.each([
    ["Critical Runtime Vulnerability Requires Immediate Patching", "government", "critical"],
    ["Critical vulnerabilities in a mail server", "international", "high"],
    ["Router flaws need urgent action in critical infrastructure", "government", "medium"],
    ["Critical Runtime Vulnerability Requires Immediate Patching", "vendor", "medium"],
  ] as const)("trusts only an agency's own rating: %s (%s)", (title, sourceType, expected) => {
    expect(estimateFromText(title, "", sourceType)).toBe(expected);
  });

  it("rates a flaw as critical when only the summary reports exploitation", () => {
    expect(estimateFromText("Vendor fixes VPN flaw", "It is exploited in the wild.")).toBe(
      "critical",
    );
  });

  it.each([
    "It can be exploited by an unauthenticated attacker.",
    "There is no evidence of active exploitation.",
    "It has not been exploited in the wild.",
    "The vendor did not say if it has been exploited in attacks.",
  ])("rates a flaw as medium when exploitation is possible or denied: %s", (summary) => {
    expect(estimateFromText("Vendor fixes critical VPN flaw", summary)).toBe("medium");
  });

  it.each([
    "Retailer discloses data breach",
    "Ransomware closes county offices",
    "Espionage campaign targets shipping firms",
    "Open server exposes two million customers",
  ])("rates a breach or campaign as high: %s", (title) => {
    expect(estimateFromText(title)).toBe("high");
  });

  it.each([
    "Router bug could let attackers run code",
    "New stealer hides in image files",
    "Researchers demonstrate attack on smart locks",
    "Gallery module - Moderately critical - Cross-site scripting",
  ])("rates a threat with no victim as medium: %s", (title) => {
    expect(estimateFromText(title)).toBe("medium");
  });

  it.each(["Editor fixes low-severity flaw", "Monthly update causes boot failures"])(
    "rates a minor problem as low: %s",
    (title) => {
      expect(estimateFromText(title)).toBe("low");
    },
  );

  it.each([
    "Our platform brings critical visibility to critical infrastructure",
    "Stop zero-day attacks before they start",
    "Webinar: responding to actively exploited flaws",
    "Weekly recap: zero-days exploited, ransomware and more",
    "How to find actively exploited vulnerabilities",
    "Exploited zero-days reached a record high",
    "Ransomware affiliate sentenced to nine years",
    "Startup raises $20 million to fight phishing",
    "",
  ])("leaves marketing, advice and other news unrated: %j", (title) => {
    expect(estimateFromText(title)).toBe("unknown");
  });

  it("does not rate a vendor's post as critical for the words zero-day attack alone", () => {
    expect(estimateFromText("Zero-day attacks meet their match", "", "vendor")).not.toBe(
      "critical",
    );
  });

  it("leaves a regulator's publication about a threat unrated", () => {
    expect(estimateFromText("Statement on ransomware payments", "", "compliance")).toBe("unknown");
  });
});
