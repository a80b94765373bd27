import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import {
  getSearchPage,
  getTimeDaysAgo,
  insertManyItems,
  searchTitles,
} from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { SEVERITIES } from "../../lib/severity.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

/** Repeats dates, severities and scores, so that pages end inside runs of equal keys. */
function insertVariedItem(index: number) {
  return insertItem(server, {
    publishedAt: getTimeDaysAgo(index % 2),
    severity: SEVERITIES[index % 3],
    epss: [null, 0, 0.00043, 0.97][index % 4],
  });
}

test.each([
  ["date", ["Newest", "Likeliest", "Worst"]],
  ["severity", ["Worst", "Likeliest", "Newest"]],
  ["epss", ["Likeliest", "Worst", "Newest"]],
])("sorting by %s gives %j", async (sort, expected) => {
  await insertItem(server, { title: "Newest" });
  await insertItem(server, {
    title: "Likeliest",
    severity: "low",
    epss: 0.9,
    publishedAt: getTimeDaysAgo(1),
  });
  await insertItem(server, {
    title: "Worst",
    severity: "critical",
    epss: 0,
    publishedAt: getTimeDaysAgo(2),
  });

  expect(await searchTitles(user, { sort })).toEqual(expected);
});

test.each(["date", "severity", "epss", "relevance"])(
  "paging by %s skips and repeats nothing while items arrive",
  async (sort) => {
    const initialItems = await Promise.all(range(24).map(insertVariedItem));
    const pagedIds: string[] = [];

    let cursor: string | undefined;
    do {
      const page = await getSearchPage(user, { q: "gateway", sort, cursor, limit: 5 });
      pagedIds.push(...page.items.map((item: { id: string }) => item.id));
      cursor = page.nextCursor ?? undefined;
      await insertVariedItem(pagedIds.length);
    } while (cursor !== undefined);

    expect(pagedIds).toEqual(expect.arrayContaining(initialItems.map((item) => item.id)));
    expect(new Set(pagedIds).size).toBe(pagedIds.length);
  },
);

test("a cursor of another order is rejected", async () => {
  await insertManyItems(server, 2);
  const { nextCursor } = await getSearchPage(user, { limit: 1, sort: "date" });

  await user.api.get("/items/search").query({ cursor: nextCursor, sort: "epss" }).expect(400);
});

test.each([
  [3, { totalCount: 3, isTotalCountCapped: false }],
  [38, { totalCount: 38, isTotalCountCapped: false }],
  [1000, { totalCount: 1000, isTotalCountCapped: false }],
  [1001, { totalCount: 1000, isTotalCountCapped: true }],
])("the first page of %i results reports %j", async (itemCount, expected) => {
  await insertManyItems(server, itemCount);

  expect(await getSearchPage(user, { q: "gateway" })).toMatchObject(expected);
});

test("later pages have no total count", async () => {
  await insertManyItems(server, 2);
  const { nextCursor } = await getSearchPage(user, { limit: 1 });

  expect((await getSearchPage(user, { cursor: nextCursor })).totalCount).toBeNull();
});

test("a result lists only the products that contain a term", async () => {
  await insertItem(server, { productNames: ["Apache Log4j2", "QOS slf4j"] });

  const page = await getSearchPage(user, { q: "log4j" });

  expect(page.items[0]?.matchedProducts).toEqual(["Apache Log4j2"]);
});
