import { and, eq, sql } from "drizzle-orm";
import { groupBy, keyBy } from "es-toolkit";
import { z } from "zod";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { buildPage, decodeCursor, type Page, type PageQuery } from "../../http/pagination.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import { findLowestFixForAll } from "../cves/versions/lowest-fix.ts";
import { loadLinkFixes } from "../follows/link-fixes.ts";
import { followedProducts } from "../follows/tables.ts";
import { productIdSchema } from "../products/schemas.ts";
import { getSortValue, loadTasks } from "./read-tasks.ts";
import { MAX_BULK_TASK_COUNT, type TaskFilter, type TaskGroup } from "./schemas.ts";
import { type TaskRow, tasks } from "./tables.ts";
import { buildTaskCondition, type TaskList } from "./task-list.ts";

const groupKeySchema = z.tuple([z.int(), productIdSchema]);

type Member = Pick<
  TaskRow,
  | "id"
  | "productId"
  | "cveId"
  | "status"
  | "priority"
  | "severity"
  | "exploitation"
  | "fixedVersion"
>;

interface Group {
  productId: string;
  version: string | null;
  /** In the list's order. */
  members: Member[];
}

async function loadGroupPage(
  executor: Executor,
  list: TaskList,
  query: TaskFilter & PageQuery,
): Promise<Page<Group>> {
  const condition = buildTaskCondition(list, query);
  const sortValue = getSortValue(query.status);
  const groupValue = sql`min(${sortValue})`.mapWith(Number);
  const afterKey = decodeCursor(query.cursor, groupKeySchema);
  const keyRows = await executor
    .select({ productId: tasks.productId, groupValue })
    .from(tasks)
    .where(condition)
    .groupBy(tasks.productId)
    .having(afterKey ? sql`${[groupValue, tasks.productId]} > ${afterKey}` : undefined)
    .orderBy(groupValue, tasks.productId)
    .limit(query.limit + 1);
  const page = buildPage(keyRows, query.limit, (row) => [row.groupValue, row.productId]);
  const productIds = page.items.map(({ productId }) => productId);

  const { id, productId, cveId, status, priority, severity, exploitation, fixedVersion } = tasks;
  const [members, follows] = await Promise.all([
    executor
      .select({ id, productId, cveId, status, priority, severity, exploitation, fixedVersion })
      .from(tasks)
      .where(and(condition, equalsAny(productId, productIds)))
      .orderBy(sortValue, cveId),
    executor
      .select({ productId: followedProducts.productId, version: followedProducts.version })
      .from(followedProducts)
      .where(
        and(
          eq(followedProducts.listId, list.id),
          equalsAny(followedProducts.productId, productIds),
        ),
      ),
  ]);
  const membersByProductId = groupBy(members, (member) => member.productId);
  const followsByProductId = keyBy(follows, (follow) => follow.productId);
  const items = productIds.map((key) => ({
    productId: key,
    version: followsByProductId[key]?.version ?? null,
    members: membersByProductId[key] ?? [],
  }));
  return { items, nextCursor: page.nextCursor };
}

/** The lowest stated version that fixes all of each group's tasks, if they are open. */
async function findGroupFixes(
  executor: Executor,
  groups: Group[],
): Promise<Map<string, string | null>> {
  const fixableGroups = groups.filter(({ members }) =>
    members.every(({ status, fixedVersion }) => status === "open" && fixedVersion !== null),
  );
  const keys = fixableGroups.flatMap(({ members }) => members);
  const getFixes = await loadLinkFixes(executor, keys);
  return new Map(
    await mapInSlices(fixableGroups, ({ productId, version, members }) => {
      const fixLists = members.map((member) => getFixes(member) ?? []);
      return [productId, findLowestFixForAll(fixLists, version)] as const;
    }),
  );
}

/** One row for each product, ordered by its first task. */
export async function listTaskGroups(
  executor: Executor,
  list: TaskList,
  query: TaskFilter & PageQuery,
): Promise<Page<TaskGroup>> {
  const { items: groups, nextCursor } = await loadGroupPage(executor, list, query);
  const leadingIds = groups.flatMap(({ members }) => members[0]?.id ?? []);
  const [leadingTasks, fixesByProductId] = await Promise.all([
    loadTasks(executor, equalsAny(tasks.id, leadingIds), leadingIds.length),
    findGroupFixes(executor, groups),
  ]);
  const items = groups.flatMap(({ productId, version, members }) => {
    const leadingTask = leadingTasks.find((task) => task.productId === productId);
    if (leadingTask === undefined) return [];
    const severities = new Set(members.map(({ severity }) => severity));
    return {
      productId,
      productName: leadingTask.productName,
      version,
      taskCount: members.length,
      actNowCount: members.filter(({ priority }) => priority === "now").length,
      exploitedCount: members.filter(({ exploitation }) => exploitation === "active").length,
      severity: SEVERITIES.find((severity) => severities.has(severity)) ?? "unknown",
      taskIds: members.slice(0, MAX_BULK_TASK_COUNT).map(({ id }) => id),
      leadingTask,
      fixedVersion:
        members.length === 1 ? leadingTask.fixedVersion : (fixesByProductId.get(productId) ?? null),
    };
  });
  return { items, nextCursor };
}
