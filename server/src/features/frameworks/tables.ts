import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import type { FrameworkMatch } from "./schemas.ts";

/** The framework matches of visible items, narrow enough to be counted from the index alone. */
export const itemFrameworks = pgTable(
  "item_frameworks",
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    frameworkId: text().notNull(),
    matchType: text().$type<FrameworkMatch["matchType"]>().notNull(),
    publishedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.frameworkId] }),
    index("item_frameworks_list_index").on(
      table.frameworkId,
      table.publishedAt,
      table.itemId,
      table.matchType,
    ),
  ],
);

export const frameworkPins = pgTable(
  "framework_pins",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    frameworkId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.frameworkId] })],
);
