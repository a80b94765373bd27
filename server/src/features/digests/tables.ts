import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";

export const DIGEST_FREQUENCIES = ["off", "daily", "weekly"] as const;

export const digestSettings = pgTable(
  "digest_settings",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    frequency: text({ enum: DIGEST_FREQUENCIES }).notNull(),
    hour: integer().notNull(),
    /** 1 is Monday. */
    weekday: integer().notNull(),
    /** Null while the digest is off. */
    nextSendAt: timestampColumn(),
    /** The scheduled time of the last digest that was enqueued, or null if it mailed nothing. */
    lastScheduledAt: timestampColumn(),
    /** The end of the last period that was mailed, or that had nothing to mail. */
    coveredUntil: timestampColumn(),
  },
  (table) => [index().on(table.nextSendAt)],
);

export type DigestSettingRow = typeof digestSettings.$inferSelect;
