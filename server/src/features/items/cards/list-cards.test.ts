import { randomUUID } from "node:crypto";

import { subHours } from "date-fns";
import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { insertItem } from "../../../../test/test-items.ts";
import { followProducts, FORTIOS, JENKINS, listAllPages } from "../../../../test/test-products.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../../test/test-users.ts";
import { withItemWriteLock } from "../item-lock.ts";
import { type ItemRow, items } from "../tables.ts";
import { refreshStories } from "./refresh-stories.ts";
import { pruneStoryCards } from "./snapshots.ts";
import { storyCards } from "./tables.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
  await followProducts(user, [FORTIOS.id, JENKINS.id]).expect(200);
});

function insertArticle(ageHours: number, fields: Partial<ItemRow> = {}) {
  const publishedAt = subHours(server.clock.now(), ageHours);
  return insertItem(server, { publishedAt, products: [FORTIOS], ...fields });
}

/** Four stories of one item, newest first. */
async function insertStories() {
  const articles = [];
  for (const index of range(4)) articles.push(await insertArticle(index + 1));
  return articles;
}

function updateItem(item: ItemRow, fields: Partial<ItemRow>) {
  return withItemWriteLock(server.context, async (tx) => {
    await tx.update(items).set(fields).where(eq(items.id, item.id));
    await refreshStories(server.context, tx, [item.storyId, fields.storyId ?? item.storyId]);
  });
}

function getStoryIds(rows: { storyId: string }[]) {
  return rows.map(({ storyId }) => storyId);
}

describe.each(["latest", "my_products"])("the %s view", (feedView) => {
  async function getPage(query: object = {}) {
    return (
      await user.api
        .get("/items")
        .query({ feedView, ...query })
        .expect(200)
    ).body;
  }

  /** Reads two cards, runs `change`, and returns the story ids of both pages. */
  async function listPagesAroundChange(change: () => Promise<unknown>, query: object = {}) {
    const firstPage = await getPage({ ...query, limit: 2 });
    await change();
    const secondPage = await getPage({ ...query, cursor: firstPage.nextCursor });
    return getStoryIds([...firstPage.items, ...secondPage.items]);
  }

  it("has one card for a story, with all its sources", async () => {
    const { storyId } = await insertArticle(2);
    await insertArticle(1, { storyId, sourceId: "cert", products: [JENKINS] });

    expect((await getPage()).items).toMatchObject([
      { storyId, story: { itemCount: 2, sources: [{ id: "news" }, { id: "cert" }] } },
    ]);
  });

  it("describes a story of one item", async () => {
    await insertArticle(1, { cvssScore: 7.5 });

    const [card] = (await getPage()).items;

    expect(card.story).toMatchObject({ itemCount: 1, cvssScore: 7.5, updatedAt: card.publishedAt });
  });

  it("filters by the story's severity, and not by its other items'", async () => {
    const { storyId } = await insertArticle(2, { severity: "critical" });
    await insertArticle(1, { storyId, severity: "medium" });

    expect((await getPage({ severity: "critical" })).items).toMatchObject([{ storyId }]);
    expect((await getPage({ severity: "medium" })).items).toEqual([]);
  });

  it("moves a story to the top when KEV lists its flaw", async () => {
    const { storyId } = (await insertStories())[3];

    await insertArticle(0, { storyId, kind: "kev_listing", kev: true });

    expect((await getPage()).items[0]).toMatchObject({ storyId, story: { kev: true } });
  });

  it("drops a story whose items are all hidden", async () => {
    await updateItem(await insertArticle(1), { isHidden: true });

    expect((await getPage()).items).toEqual([]);
  });

  it.each([
    ["skips no story of a later page", 3],
    ["repeats no story of an earlier page", 0],
  ])("%s that gains an item", async (_name, index) => {
    const stories = await insertStories();

    const storyIds = await listPagesAroundChange(() =>
      insertArticle(0, { storyId: stories[index].storyId }),
    );

    expect(storyIds).toEqual(getStoryIds(stories));
  });

  it("repeats no story that loses its newest item", async () => {
    const stories = await insertStories();
    await insertArticle(9, { storyId: stories[0].storyId });

    const storyIds = await listPagesAroundChange(() =>
      updateItem(stories[0], { storyId: randomUUID() }),
    );

    expect(storyIds).toEqual(getStoryIds(stories));
  });

  it("skips no story whose severity leaves the filter", async () => {
    const stories = await insertStories();

    const storyIds = await listPagesAroundChange(
      () => insertArticle(0, { storyId: stories[3].storyId, severity: "high" }),
      { severity: "unknown" },
    );

    expect(storyIds).toEqual(getStoryIds(stories));
  });

  it("continues from a cursor whose snapshot was pruned", async () => {
    const stories = await insertStories();

    const storyIds = await listPagesAroundChange(async () => {
      await insertArticle(9, { storyId: stories[3].storyId });
      server.clock.advance({ hours: 25 });
      await pruneStoryCards(server.context);
      user = await createTestUser(server);
      await followProducts(user, [FORTIOS.id]);
    });

    expect(storyIds).toEqual(getStoryIds(stories));
  });

  it("lists stories of any age", async () => {
    const stories = [await insertArticle(1), await insertArticle(400 * 24)];

    const cards = await listAllPages(user, "/items", { feedView, limit: 1 });

    expect(getStoryIds(cards)).toEqual(getStoryIds(stories));
  });
});

it("My products includes a record that Latest omits", async () => {
  await insertArticle(1, { kind: "cve_record", feedViews: ["all_cves"] });

  expect(await listAllPages(user, "/items")).toEqual([]);
  expect(await listAllPages(user, "/items", { feedView: "my_products" })).toHaveLength(1);
});

it("a write that changes no card adds no version", async () => {
  await updateItem(await insertArticle(1, { products: [JENKINS, FORTIOS] }), { epss: 0.2 });

  expect(await server.context.db.$count(storyCards)).toBe(1);
});

it.each([
  [23, 2],
  [25, 1],
])("pruning after %i hours leaves %i versions of a changed card", async (hours, versionCount) => {
  await updateItem(await insertArticle(1), { severity: "high" });
  server.clock.advance({ hours });

  await pruneStoryCards(server.context);

  expect(await server.context.db.$count(storyCards)).toBe(versionCount);
});
