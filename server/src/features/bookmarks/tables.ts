import { sql } from "drizzle-orm";
import { bigint, check, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";

/** A row names either an item or a CVE. */
export const bookmarks = pgTable(
  "bookmarks",
  {
    /** Orders the bookmarks that a device sends within one millisecond after being offline. */
    sequenceNumber: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    itemId: uuid().references(() => items.id, { onDelete: "cascade" }),
    /**
     * No foreign key, because a CVE that occurs only in EPSS or in an item has no row in `cves`.
     */
    cveId: text(),
  },
  (table) => [
    unique().on(table.userId, table.itemId),
    unique().on(table.userId, table.cveId),
    index().on(table.itemId),
    check("bookmarks_one_target", sql`num_nonnulls(${table.itemId}, ${table.cveId}) = 1`),
  ],
);
