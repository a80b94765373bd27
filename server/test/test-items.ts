import { randomUUID } from "node:crypto";

import { getOnlyRow } from "../src/db/database.ts";
import { indexItems } from "../src/features/items/index-items.ts";
import { items } from "../src/features/items/tables.ts";
import type { TestServer } from "./test-server.ts";

/** Inserts an item row as given, without the pipeline's merging, classification or matching. */
export async function insertItem(
  { context }: TestServer,
  fields: Partial<typeof items.$inferInsert> = {},
) {
  const id = randomUUID();
  const sourceId = fields.sourceId ?? "news";
  const rows = await context.db
    .insert(items)
    .values({
      id,
      kind: "article",
      sourceId,
      sourceIds: [sourceId],
      title: "Gateway firmware update released",
      summary: "",
      url: `https://news.example/${id}`,
      contentHash: id,
      publishedAt: context.clock.now(),
      fetchedAt: context.clock.now(),
      severity: "unknown",
      ...fields,
    })
    .returning();
  await indexItems(context.db, rows, context.clock.now());
  return getOnlyRow(rows);
}
