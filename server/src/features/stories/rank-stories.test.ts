import { describe, expect, it } from "vitest";

import { type Candidate, listReasons, rankStories } from "./rank-stories.ts";

const PERIOD_START = new Date("2027-01-09T08:00:00Z");
const OPTIONS = { periodStart: PERIOD_START, pinnedFrameworkIds: ["hipaa"] };
const NEW_LISTING = { kev: true, exploitation: "active", kevListedAtMs: PERIOD_START.getTime() };
const OLD_LISTING = { ...NEW_LISTING, kevListedAtMs: PERIOD_START.getTime() - 1 };

function buildCandidate(
  storyId: string,
  {
    severity = "high",
    isFollowed = false,
    updatedAtMs = 0,
    ...signals
  }: Record<string, unknown> = {},
): Candidate {
  return {
    storyId,
    severity,
    isFollowed,
    updatedAtMs,
    signals: {
      exploitation: "none",
      kev: false,
      kevListedAtMs: null,
      isReportedExploited: false,
      attackNewsAtMs: null,
      publisherCount: 1,
      frameworks: [],
      ...signals,
    },
  };
}

describe("the ranking puts", () => {
  it.each([
    ["a followed product before a new listing", { isFollowed: true }, NEW_LISTING],
    [
      "a new listing before a minor followed flaw",
      NEW_LISTING,
      { isFollowed: true, severity: "low" },
    ],
    ["a new listing before an old one", NEW_LISTING, OLD_LISTING],
    ["reported attacks before an old listing", { isReportedExploited: true }, OLD_LISTING],
    [
      "an old listing with news of attacks in the period before one with earlier news",
      { ...OLD_LISTING, attackNewsAtMs: PERIOD_START.getTime() },
      { ...OLD_LISTING, attackNewsAtMs: PERIOD_START.getTime() - 1 },
    ],
    ["attacks before a higher severity", { exploitation: "active" }, { severity: "critical" }],
    ["a module before a proof of concept", { exploitation: "weaponized" }, { exploitation: "poc" }],
    ["Critical before High", { severity: "critical" }, {}],
    ["more publishers before fewer", { publisherCount: 3 }, { publisherCount: 2 }],
    ["attacks before any number of publishers", { exploitation: "active" }, { publisherCount: 40 }],
    ["a pinned framework before another", { frameworks: ["hipaa"] }, { frameworks: ["gdpr"] }],
    ["the newer story first in a tie", { updatedAtMs: 1 }, {}],
  ])("%s", (_name, higher, lower) => {
    const stories = rankStories([buildCandidate("b", lower), buildCandidate("a", higher)], OPTIONS);

    expect(stories.map(({ storyId }) => storyId)).toEqual(["a", "b"]);
  });
});

describe("a story's reasons", () => {
  it("name every factor", () => {
    const fields = { ...NEW_LISTING, isFollowed: true, frameworks: ["hipaa"], publisherCount: 4 };

    expect(listReasons(buildCandidate("a", fields), OPTIONS)).toEqual([
      { kind: "followed_product", label: "You run this" },
      { kind: "kev", label: "KEV" },
      { kind: "severity", label: "High" },
      { kind: "framework", label: "HIPAA" },
      { kind: "publishers", label: "4 publishers" },
    ]);
  });

  it("report that a listing predates the period", () => {
    expect(listReasons(buildCandidate("a", OLD_LISTING), OPTIONS)[0].label).toBe("Already in KEV");
  });

  it("are never empty", () => {
    expect(listReasons(buildCandidate("a", { severity: "unknown" }), OPTIONS)).toEqual([
      { kind: "publishers", label: "1 publisher" },
    ]);
  });
});
