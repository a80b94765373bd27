import { randomUUID } from "node:crypto";

import { subHours } from "date-fns";
import { eq } from "drizzle-orm";
import { chunk, range } from "es-toolkit";

import type { FrameworkMatch } from "../src/features/frameworks/schemas.ts";
import { indexItems } from "../src/features/items/index-items.ts";
import { items } from "../src/features/items/tables.ts";
import { TEST_START_TIME } from "./test-clock.ts";
import { insertItem } from "./test-items.ts";
import type { TestServer } from "./test-server.ts";
import type { TestUser } from "./test-users.ts";

export function getTimeDaysAgo(dayCount: number) {
  return subHours(TEST_START_TIME, 24 * dayCount);
}

export function buildFrameworkMatch(id: string, matchType: FrameworkMatch["matchType"]) {
  return { id, matchType, evidence: `evidence for ${id}`, control: null };
}

export async function getSearchPage(user: TestUser, query: object = {}) {
  return (await user.api.get("/items/search").query(query).expect(200)).body;
}

/** The titles of the first page, in its order. */
export async function searchTitles(user: TestUser, query: object = {}): Promise<string[]> {
  const page = await getSearchPage(user, query);
  return page.items.map((item: { title: string }) => item.title);
}

/** Inserts `itemCount` items with `fields` and the defaults of `insertItem`, in batches. */
export async function insertManyItems(server: TestServer, itemCount: number, fields: object = {}) {
  const { db, clock } = server.context;
  const template = await insertItem(server, fields);
  const copies = range(itemCount - 1).map(() => {
    const id = randomUUID();
    return { ...template, id, storyId: id, contentHash: id, url: `https://news.example/${id}` };
  });
  for (const batch of chunk(copies, 1000)) await db.insert(items).values(batch);
  await indexItems(db, copies, clock.now());
}

/** Changes an item's row as given, and its search document with it. */
export async function updateItem({ context }: TestServer, itemId: string, fields: object) {
  const rows = await context.db.update(items).set(fields).where(eq(items.id, itemId)).returning();
  await indexItems(context.db, rows, context.clock.now());
}
