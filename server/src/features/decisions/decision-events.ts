import { and, desc, eq, getTableColumns } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { equalsAny, insertRows } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { users } from "../auth/tables.ts";
import type { DecisionEvent } from "./schemas.ts";
import { decisionEvents } from "./tables.ts";

type EventRow = typeof decisionEvents.$inferSelect;

/** The fields that all events of one write share. */
export interface DecisionChange {
  listId: string;
  /** Null for an automatic change. */
  authorId: string | null;
  at: Date;
  changeId?: string;
}

export type EventFields = Pick<EventRow, "type"> &
  Partial<Pick<EventRow, "reason" | "resolution" | "note" | "version" | "assigneeId">>;

export type NewDecisionEvent = EventFields & ({ taskId: string } | { itemId: string });

export type StoredDecisionEvent = DecisionEvent & Pick<EventRow, "taskId" | "itemId" | "changeId">;

const authors = alias(users, "authors");
const assignees = alias(users, "assignees");

export function buildEventRow(
  { listId, authorId, at, changeId }: DecisionChange,
  event: NewDecisionEvent,
): typeof decisionEvents.$inferInsert {
  return {
    listId,
    taskId: "taskId" in event ? event.taskId : null,
    orgId: "itemId" in event ? listId : null,
    itemId: "itemId" in event ? event.itemId : null,
    changeId: changeId ?? null,
    type: event.type,
    reason: event.reason ?? null,
    resolution: event.resolution ?? null,
    note: event.note ?? "",
    version: event.version ?? null,
    assigneeId: event.assigneeId ?? null,
    authorId,
    isAutomatic: authorId === null,
    at,
  };
}

/** Appends `events`, in their order. Call it in the transaction that makes `change`. */
export function recordDecisionEvents(
  executor: Executor,
  change: DecisionChange,
  events: NewDecisionEvent[],
): Promise<void> {
  const rows = events.map((event) => buildEventRow(change, event));
  return insertRows(executor, decisionEvents, rows);
}

/** The events of the given tasks or items that belong to `listId`, newest first. */
export function listDecisionEvents(
  executor: Executor,
  listId: string,
  subjects: { taskIds: string[] } | { itemIds: string[] },
): Promise<StoredDecisionEvent[]> {
  return executor
    .select({
      ...getTableColumns(decisionEvents),
      assignee: { id: assignees.id, email: assignees.email },
      author: { id: authors.id, email: authors.email },
    })
    .from(decisionEvents)
    .leftJoin(assignees, eq(assignees.id, decisionEvents.assigneeId))
    .leftJoin(authors, eq(authors.id, decisionEvents.authorId))
    .where(
      and(
        eq(decisionEvents.listId, listId),
        "taskIds" in subjects
          ? equalsAny(decisionEvents.taskId, subjects.taskIds)
          : equalsAny(decisionEvents.itemId, subjects.itemIds),
      ),
    )
    .orderBy(desc(decisionEvents.id));
}
