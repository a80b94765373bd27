import { isNotNull, sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { EXPLOITATION_LEVELS } from "../../lib/exploitation.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { users } from "../auth/tables.ts";
import { TASK_RESOLUTIONS } from "../decisions/schemas.ts";
import { VERSION_STATUSES } from "../follows/schemas.ts";
import { organisations } from "../orgs/tables.ts";
import { PRIORITIES, PRIORITY_REASONS, TASK_STATUSES } from "./schemas.ts";

/** One CVE in one product of a list. A row is deleted only with the list's owner. */
export const tasks = pgTable(
  "tasks",
  {
    id: uuid().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    orgId: uuid().references(() => organisations.id, { onDelete: "cascade" }),
    listId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(org_id, user_id)`),
    productId: text().notNull(),
    cveId: text().notNull(),
    status: text({ enum: TASK_STATUSES }).notNull(),
    /** A user added or reopened it, so it stays open regardless of the version's status. */
    isManual: boolean().notNull(),
    openedAt: timestampColumn().notNull(),
    assigneeId: uuid().references(() => users.id, { onDelete: "set null" }),

    /** The write that last resolved or reopened it. */
    changeId: uuid(),
    resolution: text({ enum: TASK_RESOLUTIONS }),
    note: text().notNull(),
    resolvedAt: timestampColumn(),
    resolvedById: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The version whose installation resolved it. */
    resolvedVersion: text(),

    // `deriveTaskFacts` computes the remaining columns from the CVE and the followed version.
    priority: text({ enum: PRIORITIES }).notNull(),
    priorityReason: text({ enum: PRIORITY_REASONS }).notNull(),
    /** The list's sort key as one number, in ascending order. */
    rank: bigint({ mode: "number" }).notNull(),
    severity: text({ enum: SEVERITIES }).notNull(),
    cvssScore: doublePrecision(),
    epss: doublePrecision(),
    exploitation: text({ enum: EXPLOITATION_LEVELS }).notNull(),
    kev: boolean().notNull(),
    kevDueDate: date(),
    versionStatus: text({ enum: VERSION_STATUSES }),
    fixedVersion: text(),
    /** Changes with the CVE's fixes for the product. */
    fixesChecksum: bigint({ mode: "number" }).notNull().default(0),
  },
  (table) => [
    unique().on(table.listId, table.productId, table.cveId),
    index().on(table.cveId, table.listId, table.status),
    index("tasks_rank_index").on(table.listId, table.status, table.rank, table.cveId),
    index().on(table.listId, table.resolvedAt).where(isNotNull(table.resolvedAt)),
    index().on(table.changeId).where(isNotNull(table.changeId)),
    index().on(table.userId).where(isNotNull(table.userId)),
    index().on(table.orgId).where(isNotNull(table.orgId)),
    index().on(table.assigneeId).where(isNotNull(table.assigneeId)),
    index().on(table.resolvedById).where(isNotNull(table.resolvedById)),
    check("tasks_one_owner", sql`num_nonnulls(user_id, org_id) = 1`),
  ],
);

export type TaskRow = typeof tasks.$inferSelect;
