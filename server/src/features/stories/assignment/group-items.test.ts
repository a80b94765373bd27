import { addHours } from "date-fns";
import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { BREACH_REPORTS, listGroups } from "../../../../test/test-stories.ts";
import { groupItems } from "./group-items.ts";
import { createStoryIndex, MAX_SOURCE_ARTICLE_COUNT } from "./story-index.ts";
import type { StoryItem } from "./story-item.ts";

const START_TIME = new Date("2027-01-04T08:00:00Z");
const FIRST_CVE = "CVE-2027-1001";
const SECOND_CVE = "CVE-2027-1002";

/** By default each item has its own publisher and shares no word with another. */
function buildItem(id: string, fields: Partial<StoryItem> = {}): StoryItem {
  return {
    id,
    storyId: id,
    role: "news",
    sourceId: id,
    isFirstParty: false,
    publishedAt: START_TIME,
    title: id,
    summary: "",
    subjectCveIds: [],
    productId: null,
    ...fields,
  };
}

const buildRecord = (id: string, cveId: string, fields: Partial<StoryItem> = {}) =>
  buildItem(id, { role: "record", subjectCveIds: [cveId], productId: "gateway", ...fields });

/** Delivers `arrivals` one at a time to an empty index. */
async function groupInOrder(...arrivals: StoryItem[]) {
  const index = createStoryIndex();
  let stored: StoryItem[] = [];
  for (const arrival of arrivals) {
    const { mergedStoryIds, moves } = await groupItems(index, [arrival], stored);
    stored = [...stored, arrival].map((item) => ({
      ...item,
      storyId:
        moves.find(({ itemId }) => itemId === item.id)?.toStoryId ??
        mergedStoryIds.get(item.storyId) ??
        item.storyId,
    }));
  }
  return listGroups(stored);
}

describe("news", () => {
  const [first, second, third] = BREACH_REPORTS;

  it("about one breach is one story", async () => {
    expect(
      await groupInOrder(buildItem("a", first), buildItem("b", second), buildItem("c", third)),
    ).toEqual([["a", "b", "c"]]);
  });

  it("joins a story that was published later", async () => {
    const later = buildItem("a", { ...first, publishedAt: addHours(START_TIME, 48) });
    expect(await groupInOrder(later, buildItem("b", second))).toEqual([["a", "b"]]);
  });

  it("starts a new story after five days", async () => {
    const later = buildItem("b", { ...first, publishedAt: addHours(START_TIME, 121) });
    expect(await groupInOrder(buildItem("a", first), later)).toEqual([["a"], ["b"]]);
  });

  it("about one company in another event is another story", async () => {
    const other = {
      title: "Harborline appoints a chief information security officer",
      summary: "She joins Harborline from a Danish insurer, where she led incident response.",
    };
    expect(await groupInOrder(buildItem("a", first), buildItem("b", other))).toHaveLength(2);
  });

  it("that shares only common words is not merged without any history", async () => {
    const buildReport = (name: string) => ({
      title: `Critical ${name} vulnerability exploited in attacks`,
      summary: `Hackers are exploiting a flaw in ${name}.`,
    });
    expect(
      await groupInOrder(
        buildItem("a", buildReport("Zephyr")),
        buildItem("b", buildReport("Quill")),
      ),
    ).toHaveLength(2);
  });

  it("about different CVEs is not merged despite equal text", async () => {
    expect(
      await groupInOrder(
        buildItem("a", { ...first, subjectCveIds: [FIRST_CVE] }),
        buildItem("b", { ...first, subjectCveIds: [SECOND_CVE] }),
      ),
    ).toHaveLength(2);
  });

  it("of one regulator is not merged despite equal text", async () => {
    const fields = { ...first, sourceId: "regulator", isFirstParty: true };
    expect(await groupInOrder(buildItem("a", fields), buildItem("b", fields))).toHaveLength(2);
  });

  it.each(["advisory", "standalone"] as const)("never joins %s text", async (role) => {
    const groups = await groupInOrder(buildItem("a", { ...first, role }), buildItem("b", first));
    expect(groups).toHaveLength(2);
  });
});

describe("one flaw", () => {
  const subjectCveIds = [FIRST_CVE];
  const flawItems = [
    buildItem("advisory", { role: "advisory", subjectCveIds }),
    buildItem("listing", { role: "event", subjectCveIds }),
    buildItem("news", { subjectCveIds }),
    buildRecord("record", FIRST_CVE),
  ];

  it.each([
    ["forward", flawItems],
    ["reverse", flawItems.toReversed()],
  ])("is one story when its items arrive in %s order", async (_order, arrivals) => {
    expect(await groupInOrder(...arrivals)).toEqual([["advisory", "listing", "news", "record"]]);
  });

  it("includes a listing that arrives months later", async () => {
    const publishedAt = addHours(START_TIME, 2000);
    const listing = buildItem("b", { role: "event", subjectCveIds, publishedAt });
    expect(await groupInOrder(buildItem("a", { subjectCveIds }), listing)).toHaveLength(1);
  });

  it("starts a new story with an article after a gap of one month, and its record follows", async () => {
    const later = buildItem("later", { subjectCveIds, publishedAt: addHours(START_TIME, 721) });
    expect(
      await groupInOrder(
        buildItem("first", { subjectCveIds }),
        buildRecord("record", FIRST_CVE),
        later,
      ),
    ).toEqual([["first"], ["later", "record"]]);
  });

  it("does not join one publisher's advisories for different products", async () => {
    const fields = { role: "advisory", sourceId: "cert", subjectCveIds } as const;
    expect(await groupInOrder(buildItem("a", fields), buildItem("b", fields))).toHaveLength(2);
  });

  it("is not merged with another by an article about both", async () => {
    expect(
      await groupInOrder(
        buildItem("first", { subjectCveIds }),
        buildItem("both", { subjectCveIds: [FIRST_CVE, SECOND_CVE] }),
        buildItem("second", { subjectCveIds: [SECOND_CVE] }),
      ),
    ).toHaveLength(3);
  });
});

describe("records", () => {
  const first = buildRecord("a", FIRST_CVE);
  const second = buildRecord("b", SECOND_CVE);

  it("of one product and day are one story", async () => {
    expect(await groupInOrder(first, second)).toEqual([["a", "b"]]);
  });

  it("of different days are two", async () => {
    const nextDay = { ...second, publishedAt: addHours(START_TIME, 16) };
    expect(await groupInOrder(first, nextDay)).toHaveLength(2);
  });

  it("without a product are not grouped", async () => {
    const records = [first, second].map((record) => ({ ...record, productId: null }));
    expect(await groupInOrder(...records)).toHaveLength(2);
  });

  it.each(["news", "event"] as const)(
    "move from their day's story to the %s of their CVE",
    async (role) => {
      const item = buildItem("c", { role, subjectCveIds: [FIRST_CVE] });
      expect(await groupInOrder(first, second, item)).toEqual([["a", "c"], ["b"]]);
    },
  );

  it("join an article about two CVEs only if it is about their product", async () => {
    const article = buildItem("c", {
      subjectCveIds: [FIRST_CVE, SECOND_CVE],
      productId: "gateway",
    });
    expect(await groupInOrder(first, { ...second, productId: "router" }, article)).toEqual([
      ["a", "c"],
      ["b"],
    ]);
  });
});

it("indexes a limited number of one source's articles", async () => {
  const index = createStoryIndex();
  const articles = range(MAX_SOURCE_ARTICLE_COUNT + 1).map((number) =>
    buildItem(`article${number}`, { sourceId: "oversized" }),
  );

  await groupItems(index, articles, []);

  expect(index.articlesById.size).toBe(MAX_SOURCE_ARTICLE_COUNT);
});
