import { and, count, eq, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { buildPage, decodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { followedProducts } from "../follows/tables.ts";
import { productIdSchema } from "../products/schemas.ts";
import { findGroupFix } from "./group-fix.ts";
import { getSortValue, loadTasks } from "./read-tasks.ts";
import { MAX_BULK_TASK_COUNT, type TaskFilter, type TaskGroup } from "./schemas.ts";
import { isTaskOfFollow } from "./sync-tasks.ts";
import { tasks } from "./tables.ts";
import { buildTaskCondition, countWhere, type TaskList } from "./task-list.ts";

const groupKeySchema = z.tuple([z.int(), productIdSchema]);

type GroupRow = Pick<
  TaskGroup,
  "productId" | "version" | "taskCount" | "actNowCount" | "exploitedCount" | "taskIds"
> & {
  severityIndex: number;
  /** Every task is open and has a fix. */
  isFixable: boolean;
  checksum: string;
};

/** Selects the page's products first, so that only their tasks are aggregated. */
async function loadProductPage(
  executor: Executor,
  condition: SQL | undefined,
  { status, cursor, limit }: TaskFilter & PageQuery,
): Promise<Page<{ productId: string }>> {
  const groupValue = sql`min(${getSortValue(status)})`.mapWith(Number);
  const afterKey = decodeCursor(cursor, groupKeySchema);
  const rows = await executor
    .select({ productId: tasks.productId, groupValue })
    .from(tasks)
    .where(condition)
    .groupBy(tasks.productId)
    .having(afterKey ? sql`${[groupValue, tasks.productId]} > ${afterKey}` : undefined)
    .orderBy(groupValue, tasks.productId)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.groupValue, row.productId]);
}

function loadGroupRows(
  executor: Executor,
  condition: SQL | undefined,
  sortValue: SQL,
): Promise<GroupRow[]> {
  const sortedIds = sql`array_agg(${tasks.id} order by ${sortValue}, ${tasks.cveId})`;
  return executor
    .select({
      productId: tasks.productId,
      version: followedProducts.version,
      taskCount: count(),
      actNowCount: countWhere(eq(tasks.priority, "now")),
      exploitedCount: countWhere(eq(tasks.exploitation, "active")),
      taskIds: sql<string[]>`to_json((${sortedIds})[1:${MAX_BULK_TASK_COUNT}])`,
      severityIndex: sql<number>`min(array_position(${sql.param(SEVERITIES)}::text[], ${tasks.severity})) - 1`,
      isFixable: sql<boolean>`bool_and(${tasks.status} = 'open' and ${tasks.fixedVersion} is not null)`,
      checksum: sql<string>`sum(${tasks.fixesChecksum})`,
    })
    .from(tasks)
    .leftJoin(followedProducts, isTaskOfFollow)
    .where(condition)
    .groupBy(tasks.productId, followedProducts.version)
    .orderBy(sql`min(${sortValue})`, tasks.productId);
}

/** One row for each product, ordered by its first task. */
export async function listTaskGroups(
  executor: Executor,
  list: TaskList,
  query: TaskFilter & PageQuery,
): Promise<Page<TaskGroup>> {
  const condition = buildTaskCondition(list, query);
  const page = await loadProductPage(executor, condition, query);
  const productIds = page.items.map(({ productId }) => productId);
  const rows = await loadGroupRows(
    executor,
    and(condition, equalsAny(tasks.productId, productIds)),
    getSortValue(query.status),
  );
  const leadingIds = rows.flatMap(({ taskIds }) => taskIds[0] ?? []);
  const leadingTasks = await loadTasks(executor, equalsAny(tasks.id, leadingIds), rows.length);

  const items: TaskGroup[] = [];
  for (const row of rows) {
    const leadingTask = leadingTasks.find(({ id }) => id === row.taskIds[0]);
    if (leadingTask === undefined) continue;
    const taskSet = { ...row, condition: and(condition, eq(tasks.productId, row.productId)) };
    const commonFix =
      row.taskCount > 1 && row.isFixable ? await findGroupFix(executor, taskSet) : null;
    items.push({
      ...row,
      productName: leadingTask.productName,
      severity: SEVERITIES[row.severityIndex] ?? "unknown",
      leadingTask,
      fixedVersion: row.taskCount === 1 ? leadingTask.fixedVersion : commonFix,
    });
  }
  return { items, nextCursor: page.nextCursor };
}
