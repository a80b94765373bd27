import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { getOnlyRow, type Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { users } from "../auth/tables.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { type Follower, selectListId } from "../follows/effective-follows.ts";
import type { FollowList } from "../follows/follow-list.ts";
import { getCurrentProductId } from "../follows/load-products.ts";
import { followedProducts } from "../follows/tables.ts";
import { withFollowList } from "../follows/write-follows.ts";
import type { TaskFilter } from "./schemas.ts";
import { syncOutdatedFollows } from "./sync-follows.ts";
import { type TaskRow, tasks } from "./tables.ts";

/** The list that applies to a user: their organisation's, else their own. */
export type TaskList = Pick<FollowList, "id" | "user" | "limit">;

const getListQuery = definePreparedQuery("task_list", (db) => {
  const listId = selectListId(users.id);
  const isOutdated = sql`exists (select from ${followedProducts}
    where ${followedProducts.listId} = ${listId} and ${followedProducts.areTasksOutdated})`;
  return db
    .select({ id: sql<string>`${listId}`, isOutdated: sql<boolean>`${isOutdated}` })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")));
});

/** Call it before reading tasks. It does not wait for the job that follows a change of follows. */
export async function openTaskList(context: Context, user: Follower): Promise<TaskList> {
  const { id, isOutdated } = getOnlyRow(
    await getListQuery(context.db).execute({ userId: user.id }),
  );
  if (isOutdated) await syncOutdatedFollows(context, id);
  return { id, user, limit: TIER_LIMITS[user.tier].maxFollowedProducts };
}

/** Runs `write` on up-to-date tasks, and excludes every other write to the user's list. */
export async function changeTaskList<Result>(
  context: Context,
  user: Follower,
  write: (tx: Transaction, list: FollowList) => Promise<Result>,
): Promise<Result> {
  await openTaskList(context, user);
  return withFollowList(context, user, write);
}

/** Throws a 404 error unless all of `taskIds` are on the list. */
export async function requireTaskRows(
  tx: Transaction,
  list: TaskList,
  taskIds: string[],
): Promise<TaskRow[]> {
  const rows = await tx
    .select()
    .from(tasks)
    .where(and(eq(tasks.listId, list.id), equalsAny(tasks.id, taskIds)));
  if (rows.length < uniq(taskIds).length) throw createNotFoundError("task");
  return rows;
}

/** The list's tasks, without the unfinished ones of products that it no longer follows in effect. */
function isTaskShown({ id, limit }: TaskList): SQL | undefined {
  const isFollowed = sql`${tasks.productId} in (
    select ${followedProducts.productId} from ${followedProducts}
    where ${followedProducts.listId} = ${id}
    order by ${followedProducts.sequenceNumber} limit ${limit})`;
  return and(
    eq(tasks.listId, id),
    or(inArray(tasks.status, ["resolved", "withdrawn"]), isFollowed),
  );
}

/** The list's open and resolved tasks. */
export function isTaskCounted(list: TaskList): SQL | undefined {
  return and(isTaskShown(list), inArray(tasks.status, ["open", "resolved"]));
}

export function buildTaskCondition(list: TaskList, filter: TaskFilter): SQL | undefined {
  const { status, priority, productId, cveId, assignee } = filter;
  return and(
    isTaskShown(list),
    status === "all" ? undefined : eq(tasks.status, status),
    priority && eq(tasks.priority, priority),
    productId === undefined ? undefined : eq(tasks.productId, getCurrentProductId(productId)),
    cveId === undefined ? undefined : eq(tasks.cveId, cveId),
    assignee && eq(tasks.assigneeId, list.user.id),
  );
}

export function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
