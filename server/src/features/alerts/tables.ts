import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { sessions, users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import { teams } from "../orgs/tables.ts";
import { alertRules, CHANNELS } from "../rules/tables.ts";

export const DELIVERY_STATUSES = ["pending", "sent", "failed", "skipped"] as const;
export const DEVICE_PLATFORMS = ["ios", "android"] as const;
/** The changes that cause another push for a story, highest priority first. */
export const ESCALATIONS = [
  "exploited",
  "severity",
  "epss_increase",
  "followed_product",
  "new_cve",
] as const;

export type Escalation = (typeof ESCALATIONS)[number];

const DELIVERY_REASON_CODES = [
  "not_configured",
  "push_disabled",
  "no_device",
  "gateway_error",
  "gateway_timeout",
  "result_not_reported",
  "item_already_pushed",
  "cves_already_pushed",
  "story_already_pushed",
  "summarised",
  "quiet_hours",
  "mail_not_configured",
  "mail_refused",
] as const;

export type DeliveryReasonCode = (typeof DELIVERY_REASON_CODES)[number];

export const alerts = pgTable(
  "alerts",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the rule is deleted. */
    ruleId: uuid().references(() => alertRules.id, { onDelete: "set null" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The team that the rule was routed to when it fired. */
    orgTeamId: uuid().references(() => teams.id, { onDelete: "set null" }),
    /** The rule's name when it fired. */
    ruleName: text().notNull(),
    matchReason: text().notNull(),
    /** The reason names a product in the rule's product condition. */
    isProductMatch: boolean().notNull().default(false),
    /** Set when `matchReason` describes an escalation of the item. */
    escalation: text({ enum: ESCALATIONS }),
    read: boolean().notNull().default(false),
    /** Removed from the inbox, and read. The row stays, so that the item does not alert again. */
    isDeleted: boolean().notNull().default(false),
    /** An escalation renews the alert: it sets this to its own time, and clears `read`. */
    createdAt: timestampColumn().notNull(),
    /** When the item was stored with the values that fired or renewed the alert. */
    changedAt: timestampColumn(),
  },
  (table) => [
    unique().on(table.itemId, table.userId, table.ruleId),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.ruleId, table.createdAt),
    index().on(table.createdAt),
    index("alerts_unread_index")
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index()
      .on(table.orgTeamId)
      .where(sql`${table.orgTeamId} is not null`),
  ],
);

export const alertDeliveries = pgTable(
  "alert_deliveries",
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: "cascade" }),
    /** `userId` and `itemId` are copied from the alert, so that the push worker needs no join. */
    userId: uuid().notNull(),
    itemId: uuid().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    status: text({ enum: DELIVERY_STATUSES }).notNull().default("pending"),
    reasonCode: text({ enum: DELIVERY_REASON_CODES }),
    /** Set when `status` is `sent`. */
    deliveredAt: timestampColumn(),
    /** The row of `itemSnapshots` that was last pushed. It is kept when `status` changes later. */
    snapshotId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.alertId, table.channel] }),
    index()
      .on(table.itemId, table.userId)
      .where(sql`${table.snapshotId} is not null`),
    index("alert_deliveries_quiet_hours_index")
      .on(table.userId)
      .where(sql`${table.reasonCode} = 'quiet_hours'`),
  ],
);

/** An item's values when it was pushed or posted. All recipients of those values share one row. */
export const itemSnapshots = pgTable(
  "item_snapshots",
  {
    id: uuid().primaryKey(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    severity: text({ enum: SEVERITIES }).notNull(),
    epss: doublePrecision(),
    cveIds: text().array().notNull(),
    exploitedCveIds: text().array().notNull(),
    productIds: text().array().notNull(),
  },
  (table) => [index().on(table.itemId)],
);

export type ItemSnapshot = typeof itemSnapshots.$inferSelect;

export const quietHours = pgTable("quiet_hours", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  enabled: boolean().notNull(),
  /** `HH:mm` in the user's time zone. An `endTime` before `startTime` is on the next day. */
  startTime: text().notNull(),
  endTime: text().notNull(),
  /** Whether pushes about exploited flaws are sent during quiet hours. */
  allowsExploited: boolean().notNull(),
});

/**
 * The pushes of a burst, held so that each user's can be sent together. A row with empty `alertIds`
 * marks a user whose first urgent push was not held.
 */
export const heldPushes = pgTable(
  "held_pushes",
  {
    priority: smallint().notNull(),
    userId: uuid().notNull(),
    alertIds: uuid().array().notNull(),
  },
  (table) => [index().on(table.priority, table.userId)],
);

/** The users to whom a job is sending pushes. */
export const pushLeases = pgTable("push_leases", {
  userId: uuid().primaryKey(),
  expiresAt: timestampColumn().notNull(),
});

/**
 * A push token belongs to the session that registered it last, and is deleted with that session.
 */
export const devices = pgTable(
  "devices",
  {
    token: text().primaryKey(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.sessionId)],
);
