import { getMatchSnippet } from "@/lib/search/match-snippet";

const RESULT = {
  title: "Gateway flaw",
  summary:
    "The vendor published fixed releases for every supported branch after hospitals were hit.",
  cveIds: ["CVE-2024-1111", "CVE-2024-3094"],
  matchedProducts: ["Apache Log4j2"],
};

test("a match in the title needs no snippet", () => {
  expect(getMatchSnippet(RESULT, ["gate"])).toBeNull();
});

test("a late match in the summary starts the snippet at a whole word before it", () => {
  expect(getMatchSnippet(RESULT, ["gateway", "hospital"])).toBe(
    "…for every supported branch after hospitals were hit.",
  );
});

test("a match in a product returns the product's name", () => {
  expect(getMatchSnippet(RESULT, ["log4j"])).toBe("Affects Apache Log4j2");
});

test("a match in the CVE ids returns the id with the most words of the query", () => {
  expect(getMatchSnippet(RESULT, ["cve", "2024", "3094"])).toBe("Covers CVE-2024-3094");
});
