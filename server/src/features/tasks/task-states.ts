import { and, eq, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { countBy, groupBy, maxBy, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { users } from "../auth/tables.ts";
import { items } from "../items/tables.ts";
import type { TaskState, TaskStatus } from "./schemas.ts";
import { tasks } from "./tables.ts";
import { buildTaskCondition, type TaskList } from "./task-list.ts";

const members = alias(items, "members");

/**
 * The state of each item that has tasks. With the scope `story`, the CVEs of its whole story are
 * included.
 */
export async function listTaskStates(
  executor: Executor,
  list: TaskList,
  { itemId: itemIds, scope }: { itemId: string[]; scope: "item" | "story" },
): Promise<TaskState[]> {
  const isMember =
    scope === "story" ? eq(members.storyId, items.storyId) : eq(members.id, items.id);
  const itemCveIds = executor
    .selectDistinct({
      itemId: items.id,
      cveId: sql<string>`unnest(${members.cveIds})`.as("item_cve_id"),
    })
    .from(items)
    .innerJoin(members, isMember)
    .where(equalsAny(items.id, itemIds))
    .as("item_cve_ids");
  const { status, resolution, resolvedAt } = tasks;
  const rows = await executor
    .select({
      itemId: itemCveIds.itemId,
      status,
      resolution,
      resolvedAt,
      resolvedBy: { id: users.id, email: users.email },
    })
    .from(itemCveIds)
    .innerJoin(tasks, eq(tasks.cveId, itemCveIds.cveId))
    .leftJoin(users, eq(users.id, tasks.resolvedById))
    .where(and(buildTaskCondition(list, { status: "all" }), ne(status, "withdrawn")));

  return Object.entries(groupBy(rows, ({ itemId }) => itemId)).map(([itemId, itemRows]) => {
    const counts: Partial<Record<TaskStatus, number>> = countBy(itemRows, (row) => row.status);
    const resolvedRows = itemRows.filter((row) => row.status === "resolved");
    const newest = maxBy(resolvedRows, (row) => Number(row.resolvedAt));
    const hasSingleResolution = uniq(resolvedRows.map((row) => row.resolution)).length === 1;
    return {
      itemId,
      openCount: counts.open ?? 0,
      resolvedCount: resolvedRows.length,
      notListedCount: counts.not_listed ?? 0,
      resolution: hasSingleResolution ? (newest?.resolution ?? null) : null,
      resolvedAt: newest?.resolvedAt ?? null,
      resolvedBy: newest?.resolvedBy ?? null,
    };
  });
}
