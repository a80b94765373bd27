import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";

export const ORG_ROLES = ["admin", "member"] as const;
export const WEBHOOK_CHANNELS = ["slack", "teams"] as const;
export const SEND_STATUSES = ["pending", "sent", "failed"] as const;

export type WebhookChannel = (typeof WEBHOOK_CHANNELS)[number];

export const organisations = pgTable("organisations", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  createdAt: timestampColumn().notNull(),
});

export const orgMembers = pgTable(
  "org_members",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id, { onDelete: "cascade" }),
    role: text({ enum: ORG_ROLES }).notNull(),
    joinedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.orgId)],
);

export const teams = pgTable(
  "teams",
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id, { onDelete: "cascade" }),
    name: text().notNull(),
  },
  (table) => [uniqueIndex("teams_org_id_name_index").on(table.orgId, sql`lower(${table.name})`)],
);

export const teamMembers = pgTable(
  "team_members",
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => orgMembers.userId, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.userId] }), index().on(table.userId)],
);

/** An invite reserves a seat until it expires. Accepting or revoking it deletes the row. */
export const orgInvites = pgTable(
  "org_invites",
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id, { onDelete: "cascade" }),
    email: text().notNull(),
    role: text({ enum: ORG_ROLES }).notNull(),
    codeHash: text().notNull(),
    mailStatus: text({ enum: SEND_STATUSES }).notNull(),
    sentAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [unique().on(table.orgId, table.email), index().on(table.email)],
);

export const teamWebhooks = pgTable(
  "team_webhooks",
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: "cascade" }),
    channel: text({ enum: WEBHOOK_CHANNELS }).notNull(),
    encryptedUrl: text().notNull(),
    /** When the URL was last set. */
    connectedAt: timestampColumn().notNull(),
    /** Set when the service rejects the URL itself. A new URL or a successful test clears it. */
    isDisabled: boolean().notNull().default(false),
    /**
     * Set when it is disabled or a delivery exhausts its retries, and cleared like `isDisabled`.
     */
    stoppedAt: timestampColumn(),
    /** No server posts before this time. It is the rate limit, and the lease of a running post. */
    nextPostAt: timestampColumn().notNull(),
    lastAttemptAt: timestampColumn(),
    /** Null if the last attempt succeeded. */
    lastError: text(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.channel] })],
);

export type TeamWebhookRow = typeof teamWebhooks.$inferSelect;

export const webhookDeliveries = pgTable(
  "webhook_deliveries",
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: "cascade" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    channel: text({ enum: WEBHOOK_CHANNELS }).notNull(),
    /** The matching rules that have this channel, deleted ones included. */
    ruleIds: uuid().array().notNull().default([]),
    /** The first of `ruleIds`. */
    ruleName: text().notNull(),
    matchReason: text().notNull(),
    /** The row of `itemSnapshots` that the post reports. Null for a `skipped` delivery. */
    snapshotId: uuid(),
    /** A delivery that awaits a retry is `failed` and has a `nextAttemptAt`. */
    status: text({ enum: [...SEND_STATUSES, "skipped"] })
      .notNull()
      .default("pending"),
    error: text(),
    attemptCount: integer().notNull().default(0),
    /** Null once the delivery is sent or has failed permanently. */
    nextAttemptAt: timestampColumn(),
    /** True once an admin has dismissed the missed post. */
    isDismissed: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.teamId, table.itemId, table.channel),
    index().on(table.teamId, table.createdAt),
    index().on(table.itemId),
    index("webhook_deliveries_first_rule_index").on(sql`(${table.ruleIds}[1])`),
    index()
      .on(table.teamId, table.channel, table.nextAttemptAt)
      .where(isNotNull(table.nextAttemptAt)),
  ],
);
