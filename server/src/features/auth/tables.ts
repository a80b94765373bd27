import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-case. */
  email: text().notNull().unique(),
  /** Whether digests may be sent to `email`. Entering a code that was mailed to it sets it. */
  isEmailConfirmed: boolean().notNull().default(false),
  passwordHash: text().notNull(),
  passwordChangedAt: timestampColumn(),
  /** An IANA time zone name. */
  timezone: text().notNull(),
  pushEnabled: boolean().notNull().default(true),
  hasSeenProductPicker: boolean().notNull().default(false),
  createdAt: timestampColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;

/** One sign-in on one device, and the chain of refresh tokens issued for it. */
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

export const totpCredentials = pgTable("totp_credentials", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  encryptedSecret: text().notNull(),
  /** False between setup and the first correct code. */
  isConfirmed: boolean().notNull().default(false),
  /** The newest accepted time step. RFC 6238 forbids accepting it, or an earlier one, again. */
  lastAcceptedStep: integer().notNull().default(0),
  failureCount: integer().notNull().default(0),
  lockedUntil: timestampColumn(),
});

export type TotpCredentialRow = typeof totpCredentials.$inferSelect;

export const backupCodes = pgTable(
  "backup_codes",
  {
    userId: uuid()
      .notNull()
      .references(() => totpCredentials.userId, { onDelete: "cascade" }),
    codeHash: text().notNull(),
    usedAt: timestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);

export const passwordResetCodes = pgTable(
  "password_reset_codes",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    codeHash: text().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);

export const emailCodes = pgTable(
  "email_codes",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    codeHash: text().notNull(),
    /** The address that the code was mailed to: the user's own, or the one that will replace it. */
    email: text().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.codeHash] })],
);

/** The layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
