import { beforeEach, describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import {
  getSearchPage,
  getTimeDaysAgo,
  insertManyItems,
  searchTitles,
} from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

// shared-cases.test.ts covers the scores.

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

test("an alias in the query names its product", async () => {
  await insertItem(server, { title: "FortiGate outage" });
  await insertItem(server, {
    title: "FortiGate flaw",
    products: [{ id: "fortios", name: "FortiOS" }],
    publishedAt: getTimeDaysAgo(1),
  });

  const titles = await searchTitles(user, { q: "fortigate", sort: "relevance" });

  expect(titles).toEqual(["FortiGate flaw", "FortiGate outage"]);
});

test("the export has the relevance order", async () => {
  await insertItem(server, { title: "Newest", summary: "About a printer" });
  await insertItem(server, { title: "Printer flaw", publishedAt: getTimeDaysAgo(1) });

  const response = await user.api.get("/items/export?q=printer&sort=relevance").expect(200);

  expect(response.text).toMatch(/Printer flaw.*Newest/s);
});

describe("a search with more than 1,000 matches", () => {
  test("scores an old match that affects the named product", async () => {
    await insertManyItems(server, 1001, { title: "OpenSSL mentioned" });
    await insertItem(server, {
      title: "OpenSSL flaw",
      products: [{ id: "openssl", name: "OpenSSL" }],
      publishedAt: getTimeDaysAgo(60),
    });

    expect((await searchTitles(user, { q: "openssl", sort: "relevance" }))[0]).toBe("OpenSSL flaw");
  });

  test("pages through every match once while items arrive", async () => {
    const summary = "About a printer";
    await insertManyItems(server, 350, { summary, publishedAt: getTimeDaysAgo(1) });
    await insertManyItems(server, 700, { title: "Printer", publishedAt: getTimeDaysAgo(2) });
    const query = { q: "printer", sort: "relevance", limit: 100 };
    let page = await getSearchPage(user, query);
    const pagedItems = [...page.items];

    await insertManyItems(server, 300, { title: "Printer arrived" });
    while (page.nextCursor !== null) {
      page = await getSearchPage(user, { ...query, cursor: page.nextCursor });
      pagedItems.push(...page.items);
    }

    expect(pagedItems).toHaveLength(1050);
    expect(new Set(pagedItems.map((item) => item.id)).size).toBe(1050);
  });
});
