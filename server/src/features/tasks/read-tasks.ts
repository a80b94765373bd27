import { and, eq, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { compact, uniq, upperFirst } from "es-toolkit";
import { z } from "zod";

import type { Executor } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { buildPage, decodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { users } from "../auth/tables.ts";
import { formatProductName } from "../cves/products.ts";
import { cveIdSchema } from "../cves/schemas.ts";
import { cves } from "../cves/tables.ts";
import { listDecisionEvents } from "../decisions/decision-events.ts";
import { loadProducts } from "../follows/load-products.ts";
import type { Product } from "../follows/schemas.ts";
import type { Task, TaskDetail, TaskFilter } from "./schemas.ts";
import { type TaskRow, tasks } from "./tables.ts";
import { buildTaskCondition, type TaskList } from "./task-list.ts";
import { formatPriorityReason } from "./task-rules.ts";

const assignees = alias(users, "assignees");
const resolvers = alias(users, "resolvers");

const taskKeySchema = z.tuple([z.int(), cveIdSchema, z.uuid()]);

/** Resolved tasks are listed newest decision first, and all others by `rank`. */
export function getSortValue(status: TaskFilter["status"]): SQL<number> {
  const resolvedValue = sql`-(extract(epoch from ${tasks.resolvedAt}) * 1000)::bigint`;
  return sql`${status === "resolved" ? resolvedValue : tasks.rank}`.mapWith(Number);
}

/** A task has a separate product field, so "OpenSSL: buffer overflow" becomes "Buffer overflow". */
function removeProductLabel(title: string, productNames: string[]): string {
  const [, label = "", rest = ""] = /^(.+?): (.+)$/.exec(title) ?? [];
  const labelKey = label.toLowerCase();
  const isProductLabel =
    label !== "" &&
    productNames
      .map((name) => name.toLowerCase())
      .some((nameKey) => nameKey.endsWith(labelKey) || labelKey.endsWith(nameKey));
  if (!isProductLabel) return title;
  // A kernel title starts with a subsystem, such as "net/sched: ", whose case must stay.
  return rest.includes(": ") ? rest : upperFirst(rest);
}

/** An uncurated name, such as "Mail Server", is ambiguous without its vendor. */
function getFullName({ name, vendor, isCurated }: Product): string {
  return isCurated ? name : formatProductName({ vendor, product: name });
}

function toDecision(row: TaskRow, author: Task["assignee"]): Task["decision"] {
  const { changeId, resolution, note, resolvedVersion: version, resolvedAt: at } = row;
  return changeId && resolution && at ? { changeId, resolution, note, version, author, at } : null;
}

/** The first `rowCount` tasks that satisfy `condition`, in the order of `sortValue`. */
export async function loadTasks(
  executor: Executor,
  condition: SQL | undefined,
  rowCount: number,
  sortValue: SQL<number> = getSortValue("open"),
): Promise<(Task & { sortValue: number })[]> {
  const rows = await executor
    .select({
      row: tasks,
      sortValue,
      title: sql<string>`coalesce(${cves.headline}, ${cves.kevDescription}, ${tasks.cveId})`,
      // A headline names the CVE's first product, which can differ from the task's.
      headlineProductName: sql<string | null>`${cves.products} -> 0 ->> 'name'`,
      assignee: { id: assignees.id, email: assignees.email },
      resolver: { id: resolvers.id, email: resolvers.email },
    })
    .from(tasks)
    .leftJoin(cves, eq(cves.id, tasks.cveId))
    .leftJoin(assignees, eq(assignees.id, tasks.assigneeId))
    .leftJoin(resolvers, eq(resolvers.id, tasks.resolvedById))
    .where(condition)
    .orderBy(sortValue, tasks.cveId, tasks.id)
    .limit(rowCount);
  const productsById = await loadProducts(executor, uniq(rows.map(({ row }) => row.productId)));
  return rows.map(({ row, sortValue, title, headlineProductName, assignee, resolver }) => {
    const product = productsById.get(row.productId);
    const productName = product ? getFullName(product) : row.productId;
    return {
      productName,
      title: removeProductLabel(title, compact([productName, headlineProductName])),
      reason: formatPriorityReason(row),
      assignee,
      decision: toDecision(row, resolver),
      sortValue,
      ...row,
    };
  });
}

export async function listTasks(
  executor: Executor,
  list: TaskList,
  query: TaskFilter & PageQuery,
): Promise<Page<Task>> {
  const sortValue = getSortValue(query.status);
  const afterKey = decodeCursor(query.cursor, taskKeySchema);
  const condition = and(
    buildTaskCondition(list, query),
    afterKey ? sql`${[sortValue, tasks.cveId, tasks.id]} > ${afterKey}` : undefined,
  );
  const rows = await loadTasks(executor, condition, query.limit + 1, sortValue);
  return buildPage(rows, query.limit, (task) => [task.sortValue, task.cveId, task.id]);
}

export async function getTaskDetail(
  executor: Executor,
  list: TaskList,
  taskId: string,
): Promise<TaskDetail> {
  const [task] = await loadTasks(executor, and(eq(tasks.listId, list.id), eq(tasks.id, taskId)), 1);
  if (task === undefined) throw createNotFoundError("task");
  return { ...task, history: await listDecisionEvents(executor, list.id, { taskIds: [taskId] }) };
}
