import { and, eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { createFieldError } from "../../http/api-error.ts";
import { recordDecisionEvents } from "../decisions/decision-events.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { loadLinkFixes } from "../follows/link-fixes.ts";
import { getCurrentProductId } from "../follows/load-products.ts";
import { followedProducts } from "../follows/tables.ts";
import { loadTaskCves } from "./load-task-cves.ts";
import { buildTaskRow } from "./plan-task.ts";
import { getTaskDetail } from "./read-tasks.ts";
import { saveTaskRows } from "./save-task-rows.ts";
import type { TaskDetail } from "./schemas.ts";
import { type TaskRow, tasks } from "./tables.ts";
import { changeTaskList } from "./task-list.ts";
import { deriveTaskFacts } from "./task-rules.ts";

/**
 * Opens a task for any CVE in a followed product, even one that the CVE does not name, because
 * products bundle others. An open or resolved task is returned unchanged.
 */
export function addTask(
  context: Context,
  user: Follower,
  input: { cveId: string; productId: string },
): Promise<TaskDetail> {
  const key = { cveId: input.cveId, productId: getCurrentProductId(input.productId) };
  const { cveId, productId } = key;
  return changeTaskList(context, user, async (tx, list) => {
    if (!list.follows.slice(0, list.limit).some((follow) => follow.productId === productId)) {
      throw createFieldError("productId", "Follow this product first.");
    }
    const [stored] = await tx
      .select()
      .from(tasks)
      .where(
        and(eq(tasks.listId, list.id), eq(tasks.productId, productId), eq(tasks.cveId, cveId)),
      );
    if (stored?.status === "open" || stored?.status === "resolved") {
      return getTaskDetail(tx, list, stored.id);
    }
    const cve = (await loadTaskCves(tx, [cveId])).get(cveId);
    if (cve === undefined) throw createFieldError("cveId", "This CVE has no record yet.");
    if (cve.isRejected) throw createFieldError("cveId", "This CVE was rejected.");

    const follow = getOnlyRow(
      await tx
        .select()
        .from(followedProducts)
        .where(
          and(eq(followedProducts.listId, list.id), eq(followedProducts.productId, productId)),
        ),
    );
    const getFixes = await loadLinkFixes(tx, [key]);
    const facts = deriveTaskFacts(cve, getFixes(key) ?? [], follow.version);
    const at = context.clock.now();
    const row: TaskRow = {
      ...(stored ?? buildTaskRow({ follow, cveId }, facts, at)),
      ...facts,
      status: "open",
      isManual: true,
    };
    await saveTaskRows(tx, [row]);
    await recordDecisionEvents(tx, { listId: list.id, authorId: user.id, at }, [
      { taskId: row.id, type: "opened", reason: "added_by_hand" },
    ]);
    return getTaskDetail(tx, list, row.id);
  });
}
