import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";

/** The ids of the events that have been received. */
export const billingEvents = pgTable(
  "billing_events",
  {
    id: text().primaryKey(),
    /** Null for an event of an organisation's entitlement. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.userId)],
);

/**
 * The one trial of each store account. It is kept after the user's deletion, so a new account gets
 * no second trial.
 */
export const storeTrials = pgTable("store_trials", {
  storeAccountHash: text().primaryKey(),
  endsAt: timestampColumn().notNull(),
});
