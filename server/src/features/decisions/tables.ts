import { isNotNull, sql } from "drizzle-orm";
import { bigint, boolean, check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import { organisations } from "../orgs/tables.ts";
import { tasks } from "../tasks/tables.ts";
import { EVENT_REASONS, EVENT_TYPES, RESOLUTIONS } from "./schemas.ts";

/**
 * The history of tasks and acknowledgements. It is append-only: only the deletion of an account or
 * of an organisation changes a row.
 */
export const decisionEvents = pgTable(
  "decision_events",
  {
    /** Orders a history, oldest first. */
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    /** The user or organisation that owns the task, or the organisation that acknowledged. */
    listId: uuid().notNull(),
    taskId: uuid().references(() => tasks.id, { onDelete: "cascade" }),
    /** Set with `itemId`. */
    orgId: uuid().references(() => organisations.id, { onDelete: "cascade" }),
    itemId: uuid().references(() => items.id, { onDelete: "cascade" }),
    /** Shared by the events of one request, so that they can be undone together. */
    changeId: uuid(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    reason: text({ enum: EVENT_REASONS }),
    resolution: text({ enum: RESOLUTIONS }),
    note: text().notNull().default(""),
    version: text(),
    assigneeId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Null for an automatic event, and once the author's account is deleted. */
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    isAutomatic: boolean().notNull(),
    at: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.taskId).where(isNotNull(table.taskId)),
    index().on(table.itemId).where(isNotNull(table.itemId)),
    index().on(table.orgId).where(isNotNull(table.orgId)),
    index().on(table.listId, table.at),
    index().on(table.changeId).where(isNotNull(table.changeId)),
    index().on(table.assigneeId).where(isNotNull(table.assigneeId)),
    index().on(table.authorId).where(isNotNull(table.authorId)),
    check("decision_events_one_subject", sql`num_nonnulls(task_id, item_id) = 1`),
  ],
);
