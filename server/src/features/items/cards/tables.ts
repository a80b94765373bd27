import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../../db/columns.ts";
import { SEVERITIES } from "../../../lib/severity.ts";
import type { StorySignals, StoryTotals } from "./schemas.ts";

function createVersionColumns() {
  return {
    storyId: uuid().notNull(),
    /** The snapshot that added the row. */
    validFrom: timestampColumn().notNull(),
    /** The snapshot that replaced or removed the row; null for the current one. */
    validTo: timestampColumn(),
    severity: text({ enum: SEVERITIES }).notNull(),
    updatedAt: timestampColumn().notNull(),
  };
}

/**
 * The versions of each story's card. A change adds a row, so that every page of a list can be read
 * from its first page's snapshot, even if stories are reordered meanwhile.
 */
export const storyCards = pgTable(
  "story_cards",
  {
    ...createVersionColumns(),
    leadItemId: uuid().notNull(),
    isInLatest: boolean().notNull(),
    /** Null for a story of one item, which holds these values itself. */
    totals: jsonb().$type<StoryTotals>(),
    /** Null for a story that the briefing omits. */
    signals: jsonb().$type<StorySignals>(),
  },
  (table) => [
    primaryKey({ columns: [table.storyId, table.validFrom] }),
    index("story_cards_latest_index")
      .on(table.severity, table.updatedAt, table.storyId)
      .where(sql`${table.isInLatest}`),
  ],
);

export type StoryCardRow = typeof storyCards.$inferSelect;

/**
 * The products of each version of a card, with the columns that My products filters and sorts by.
 */
export const storyCardProducts = pgTable(
  "story_card_products",
  { ...createVersionColumns(), productId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.storyId, table.validFrom, table.productId] }),
    index("story_card_products_newest_index").on(table.productId, table.updatedAt, table.storyId),
    index("story_card_products_severity_index").on(
      table.productId,
      table.severity,
      table.updatedAt,
      table.storyId,
    ),
  ],
);

/**
 * At most one row: the newest snapshot of the cards. A snapshot is identified by a strictly
 * increasing time.
 */
export const storySnapshots = pgTable("story_snapshots", {
  id: boolean().primaryKey().default(true),
  takenAt: timestampColumn().notNull(),
});
