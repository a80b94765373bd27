import { and, desc, eq, type SQL } from "drizzle-orm";
import { compact, keyBy } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { ApiError } from "../../http/api-error.ts";
import { users } from "../auth/tables.ts";
import { listCves } from "../cves/list-cves.ts";
import { cveSummarySchema } from "../cves/schemas.ts";
import { itemSummaryColumns, itemSummarySchema, toItemSummary } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { bookmarks } from "./tables.ts";

/** A device stores the details of every bookmark, and refreshes them daily. */
export const MAX_BOOKMARK_COUNT = 200;

export const bookmarkSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("item"), item: itemSummarySchema }),
    z.object({ kind: z.literal("cve"), cve: cveSummarySchema }),
  ])
  .meta({ id: "Bookmark" });

type Bookmark = z.infer<typeof bookmarkSchema>;

type BookmarkTarget = { itemId: string } | { cveId: string };

function isBookmarkOf(userId: string, target: BookmarkTarget): SQL | undefined {
  return and(
    eq(bookmarks.userId, userId),
    "itemId" in target ? eq(bookmarks.itemId, target.itemId) : eq(bookmarks.cveId, target.cveId),
  );
}

export async function listBookmarks(context: Context, userId: string): Promise<Bookmark[]> {
  const rows = await context.db
    .select({ cveId: bookmarks.cveId, item: itemSummaryColumns })
    .from(bookmarks)
    .leftJoin(items, eq(items.id, bookmarks.itemId))
    .where(eq(bookmarks.userId, userId))
    .orderBy(desc(bookmarks.sequenceNumber));
  const cveIds = compact(rows.map(({ cveId }) => cveId));
  const cves = await listCves(context.db, cveIds, { limit: cveIds.length });
  const cvesById = keyBy(cves, ({ id }) => id);

  return rows.flatMap(({ cveId, item }): Bookmark[] => {
    if (item !== null) return [{ kind: "item", item: toItemSummary(context, item) }];
    const cve = cveId === null ? undefined : cvesById[cveId];
    return cve === undefined ? [] : [{ kind: "cve", cve }];
  });
}

/** Does nothing if the bookmark exists, also at the limit. */
export function addBookmark(db: Database, userId: string, target: BookmarkTarget): Promise<void> {
  return db.transaction(async (tx) => {
    // The row lock serialises one user's requests, so that concurrent ones cannot exceed the limit.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    if ((await tx.$count(bookmarks, isBookmarkOf(userId, target))) > 0) return;
    if ((await tx.$count(bookmarks, eq(bookmarks.userId, userId))) >= MAX_BOOKMARK_COUNT) {
      const detail = `You can keep ${MAX_BOOKMARK_COUNT} bookmarks. Remove one to add another.`;
      throw new ApiError(409, "bookmark_limit", detail);
    }
    await tx.insert(bookmarks).values({ userId, ...target });
  });
}

export async function removeBookmark(
  db: Database,
  userId: string,
  target: BookmarkTarget,
): Promise<void> {
  await db.delete(bookmarks).where(isBookmarkOf(userId, target));
}
