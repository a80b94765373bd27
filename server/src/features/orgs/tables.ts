import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";

export const ORG_ROLES = ["admin", "member"] as const;

export const organisations = pgTable("organisations", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The user whose Enterprise entitlement provides the seats and the members' tier. */
  entitlementHolderId: uuid()
    .unique()
    .references(() => users.id, { onDelete: "set null" }),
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
  (table) => [index().on(table.orgId)],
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
