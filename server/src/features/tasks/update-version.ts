import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { type ExpectedValues, requireExpectedValues } from "../../http/edit-conflict.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { getVersionStatus } from "../cves/versions/version-status.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { loadLinkFixes } from "../follows/link-fixes.ts";
import { getCurrentProductId } from "../follows/load-products.ts";
import { followedProducts } from "../follows/tables.ts";
import { loadTasks } from "./read-tasks.ts";
import { createChange, resolveTaskRows } from "./resolve-tasks.ts";
import { MAX_BULK_TASK_COUNT, type TaskChange, type VersionPreview } from "./schemas.ts";
import { syncTasks } from "./sync-tasks.ts";
import { tasks } from "./tables.ts";
import { buildTaskCondition, changeTaskList, type TaskList } from "./task-list.ts";

const MAX_PREVIEWED_TASK_COUNT = 50;

interface ProductVersion {
  productId: string;
  version: string;
}

interface VersionUpdate extends ProductVersion {
  /** The tasks that the user agreed to close. Undefined closes all that the version fixes. */
  taskIds?: string[];
  note?: string;
  expected?: ExpectedValues;
}

/**
 * The product's open tasks in the list's order, each with its outcome if `version` were installed.
 */
async function checkOpenTasks(
  executor: Executor,
  list: TaskList,
  { productId, version }: ProductVersion,
): Promise<{ id: string; outcome: "closed" | "affected" | "unknown" }[]> {
  const { id, cveId, fixedVersion } = tasks;
  const rows = await executor
    .select({ id, cveId, productId: tasks.productId, fixedVersion })
    .from(tasks)
    .where(buildTaskCondition(list, { status: "open", productId }))
    .orderBy(tasks.rank, cveId);
  const getFixes = await loadLinkFixes(executor, rows);
  return mapInSlices(rows, (row) => {
    const { status } = getVersionStatus(getFixes(row) ?? [], version);
    // The task's own fixed version closes it, even if the ranges are too imprecise to exclude that
    // version.
    const isClosed =
      status === "not_listed" || (status === "unknown" && row.fixedVersion === version);
    return { id: row.id, outcome: isClosed ? "closed" : status };
  });
}

export async function previewVersionUpdate(
  executor: Executor,
  list: TaskList,
  productVersion: ProductVersion,
): Promise<VersionPreview> {
  const results = await checkOpenTasks(executor, list, productVersion);
  const closedTaskIds = results
    .filter(({ outcome }) => outcome === "closed")
    .map(({ id }) => id)
    .slice(0, MAX_BULK_TASK_COUNT);
  const previewedIds = closedTaskIds.slice(0, MAX_PREVIEWED_TASK_COUNT);
  return {
    closedTaskIds,
    closedTasks: await loadTasks(executor, equalsAny(tasks.id, previewedIds), previewedIds.length),
    remainingCount: results.length - closedTaskIds.length,
    unknownCount: results.filter(({ outcome }) => outcome === "unknown").length,
  };
}

/** Sets a followed version and resolves the tasks that it fixes, as one undoable change. */
export function updateVersion(
  context: Context,
  user: Follower,
  { version, taskIds, note, expected, ...update }: VersionUpdate,
): Promise<TaskChange> {
  const productId = getCurrentProductId(update.productId);
  return changeTaskList(context, user, async (tx, list) => {
    const follow = list.follows.find((candidate) => candidate.productId === productId);
    if (follow === undefined) throw createNotFoundError("followed product");
    requireExpectedValues({ version: follow.version }, { version }, expected);

    const confirmedIds = taskIds && new Set(taskIds);
    const results = await checkOpenTasks(tx, list, { productId, version });
    const closedRows = results.filter(
      ({ id, outcome }) => outcome === "closed" && (confirmedIds?.has(id) ?? true),
    );
    const change = createChange(context, list);
    await resolveTaskRows(tx, change, closedRows, {
      resolution: "remediated",
      reason: "version_update",
      note,
      version,
    });
    const followRows = await tx
      .update(followedProducts)
      .set({
        version,
        previousVersion: follow.version,
        versionChangeId: change.changeId,
      })
      .where(and(eq(followedProducts.listId, list.id), eq(followedProducts.productId, productId)))
      .returning({ id: followedProducts.id });
    await syncTasks(tx, { followIds: followRows.map(({ id }) => id) }, change.at);
    return {
      changeId: change.changeId,
      changedCount: closedRows.length,
      skippedCount: (confirmedIds?.size ?? closedRows.length) - closedRows.length,
    };
  });
}
