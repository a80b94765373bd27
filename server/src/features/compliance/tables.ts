import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { RESOLUTIONS } from "../decisions/schemas.ts";
import { items } from "../items/tables.ts";
import { organisations } from "../orgs/tables.ts";

/** One row covers every framework that the item matches. */
export const acknowledgements = pgTable(
  "acknowledgements",
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id, { onDelete: "cascade" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    /** Null once the author's account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    resolution: text({ enum: RESOLUTIONS }).notNull(),
    note: text().notNull(),
    at: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.itemId] }),
    index().on(table.itemId),
    index().on(table.userId),
  ],
);
