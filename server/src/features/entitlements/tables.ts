import { index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { organisations } from "../orgs/tables.ts";

export const PRODUCTS = ["pro_monthly", "pro_yearly", "enterprise"] as const;
export const ENTITLEMENT_STATES = ["trial", "active", "grace", "expired"] as const;

/** The latest billing event of each store account and product. */
export const entitlements = pgTable(
  "entitlements",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null until the next event of a row that was stored without its store account. */
    storeAccountHash: text(),
    /** The holder. With `orgId`, it is the buyer, and null once the buyer is not a member. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** The organisation that owns this Enterprise entitlement. */
    orgId: uuid().references(() => organisations.id, { onDelete: "set null" }),
    /**
     * The keyed hash of the id of a buyer who has left the organisation. It identifies a row
     * without `storeAccountHash`.
     */
    buyerIdHash: text(),
    product: text({ enum: PRODUCTS }).notNull(),
    state: text({ enum: ENTITLEMENT_STATES }).notNull(),
    /** In the `grace` state, the end of the grace period. */
    expiresAt: timestampColumn().notNull(),
    /** Set for the `enterprise` product. */
    seats: integer(),
    occurredAt: timestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.storeAccountHash, table.product),
    index().on(table.userId),
    index().on(table.orgId),
  ],
);

export type EntitlementRow = typeof entitlements.$inferSelect;
