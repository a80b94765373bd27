import { doublePrecision, index, jsonb, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn, tsvectorColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import type { SearchFilters } from "./schemas.ts";

/** One row for each visible item within the longest search window. */
export const searchDocuments = pgTable(
  "search_documents",
  {
    itemId: uuid()
      .primaryKey()
      .references(() => items.id, { onDelete: "cascade" }),
    publishedAt: timestampColumn().notNull(),
    fetchedAt: timestampColumn().notNull(),
    /** The item's EPSS probability, or -1 without one, so that keyset comparisons see no null. */
    epssRank: doublePrecision().notNull(),
    /** Higher is more severe. */
    severityRank: smallint().notNull(),
    /** The item's words and filter values, so that one index scan applies both. */
    searchVector: tsvectorColumn().notNull(),
  },
  (table) => [
    index().using("gin", table.searchVector),
    index().on(table.publishedAt, table.itemId),
    index().on(table.severityRank, table.publishedAt, table.itemId),
    index().on(table.epssRank, table.publishedAt, table.itemId),
    index().on(table.fetchedAt),
  ],
);

export const savedSearches = pgTable(
  "saved_searches",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    name: text().notNull(),
    query: text().notNull(),
    filters: jsonb().$type<SearchFilters>().notNull(),
    createdAt: timestampColumn().notNull(),
    lastRunAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The items that each saved search matched when it was last run. Its other matches are new. */
export const savedSearchSnapshots = pgTable("saved_search_snapshots", {
  savedSearchId: uuid()
    .primaryKey()
    .references(() => savedSearches.id, { onDelete: "cascade" }),
  itemIds: uuid().array().notNull(),
});

export type SavedSearchRow = typeof savedSearches.$inferSelect;
