import { bigint, boolean, index, integer, pgTable, text, uuid, varchar } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-case. */
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** An IANA time zone name. */
  timezone: text().notNull(),
  pushEnabled: boolean().notNull().default(true),
  createdAt: timestampColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;

/** One sign-in on one device, and the family of refresh tokens that descends from it. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The generation of the newest refresh token that has been presented. */
    usedGeneration: integer().notNull().default(0),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
