import { sql } from "drizzle-orm";
import { boolean, check, date, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import { organisations } from "../orgs/tables.ts";

/** The visible items that match a framework, narrow enough to be counted on every request. */
export const frameworkItems = pgTable(
  "framework_items",
  {
    itemId: uuid()
      .primaryKey()
      .references(() => items.id, { onDelete: "cascade" }),
    publishedAt: timestampColumn().notNull(),
    /** See `formatMatchKey`. */
    matchKeys: text().array().notNull(),
    kevDueDate: date(),
    /** False for news of an incident or of regulation, which no product scope omits. */
    isFlaw: boolean().notNull(),
    productIds: text().array().notNull(),
    cveIds: text().array().notNull(),
  },
  (table) => [index().on(table.publishedAt, table.itemId), index().on(table.kevDueDate)],
);

/** A row belongs to either a user or an organisation, like a followed product. */
export const frameworkPins = pgTable(
  "framework_pins",
  {
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    orgId: uuid().references(() => organisations.id, { onDelete: "cascade" }),
    listId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(org_id, user_id)`),
    frameworkId: text().notNull(),
  },
  (table) => [
    unique().on(table.listId, table.frameworkId),
    index().on(table.userId),
    index().on(table.orgId),
    check("framework_pins_one_owner", sql`num_nonnulls(user_id, org_id) = 1`),
  ],
);
