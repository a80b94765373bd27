import { expect, test } from "vitest";

import { TEST_START_TIME } from "../../../test/test-clock.ts";
import { insertItem } from "../../../test/test-items.ts";
import { getSearchPage, getTimeDaysAgo, searchTitles } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier } from "../../../test/test-users.ts";
import { pruneSearchDocumentsJob } from "./jobs.ts";
import { searchDocuments } from "./tables.ts";

const server = setUpTestServer();

async function insertItemsAged(...dayCounts: number[]) {
  for (const dayCount of dayCounts) {
    await insertItem(server, { title: `${dayCount} days`, publishedAt: getTimeDaysAgo(dayCount) });
  }
}

test("a Free search from 60 days ago is clamped to 30 days ago", async () => {
  const user = await createTestUser(server);
  await insertItemsAged(29, 31);

  const page = await getSearchPage(user, { from: getTimeDaysAgo(60).toISOString() });

  expect(page).toMatchObject({
    items: [{ title: "29 days" }],
    range: { from: getTimeDaysAgo(30).toISOString(), to: TEST_START_TIME.toISOString() },
    isClamped: true,
  });
});

test("a search without dates covers Pro's 90 days and is not clamped", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  await insertItemsAged(89, 91);

  expect(await getSearchPage(user)).toMatchObject({
    items: [{ title: "89 days" }],
    isClamped: false,
  });
});

test.each([{ days: 90 }, { to: "2026-12-01" }, { from: "0000-01-01", to: "9999-12-31" }])(
  "%j does not extend beyond Free's window",
  async (query) => {
    const user = await createTestUser(server);
    await insertItemsAged(45);

    expect(await getSearchPage(user, query)).toMatchObject({ items: [], isClamped: true });
  },
);

test("a cursor from before a downgrade does not extend beyond Free's window", async () => {
  const user = await createTestUser(server, { tier: "pro" });
  await insertItemsAged(40, 50);
  const { nextCursor } = await getSearchPage(user, { limit: 1 });
  await setTier(server, user.id, "free");

  expect(await searchTitles(user, { cursor: nextCursor })).toEqual([]);
});

test("`days` counts back from now", async () => {
  const user = await createTestUser(server);
  await insertItemsAged(6, 8);

  expect(await searchTitles(user, { days: 7 })).toEqual(["6 days"]);
});

test("a date as both bounds covers that whole day", async () => {
  const user = await createTestUser(server);
  for (const time of ["04T23:59:59.999", "05T00:00:00", "05T23:59:59.999", "06T00:00:00"]) {
    await insertItem(server, { title: time, publishedAt: new Date(`2027-01-${time}Z`) });
  }

  const titles = await searchTitles(user, { from: "2027-01-05", to: "2027-01-05" });

  expect(titles).toEqual(["05T23:59:59.999", "05T00:00:00"]);
});

test("a timestamp's offset is applied", async () => {
  const user = await createTestUser(server);

  const page = await getSearchPage(user, { to: "2027-01-05T09:00:00+09:00" });

  expect(page.range.to).toBe("2027-01-05T00:00:00.000Z");
});

test("pruning removes only the documents that no tier can search", async () => {
  await insertItemsAged(87, 89);
  server.clock.advance({ days: 2 });

  await server.context.jobQueue.send(pruneSearchDocumentsJob.name, {});
  await server.runJobs();

  expect(await server.context.db.select().from(searchDocuments)).toMatchObject([
    { publishedAt: getTimeDaysAgo(87) },
  ]);
});
