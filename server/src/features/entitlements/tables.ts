import { integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";

export const PRODUCTS = ["pro_monthly", "pro_yearly", "enterprise"] as const;
export const ENTITLEMENT_STATES = ["trial", "active", "grace", "expired"] as const;

/** The latest billing event of each user and product. */
export const entitlements = pgTable(
  "entitlements",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    product: text({ enum: PRODUCTS }).notNull(),
    state: text({ enum: ENTITLEMENT_STATES }).notNull(),
    /** In the `grace` state, the end of the grace period. */
    expiresAt: timestampColumn().notNull(),
    /** Set for the `enterprise` product. */
    seats: integer(),
    occurredAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.product] })],
);
