import { and, eq, inArray } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { hasAnyMatch, listMatchKeys } from "../frameworks/framework-items.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { itemCves } from "../items/tables.ts";
import { tasks } from "../tasks/tables.ts";
import type { ComplianceView } from "./compliance-view.ts";
import { listCoveredFrameworkIds } from "./conditions.ts";
import { deriveAcknowledgement, loadItemDecisions } from "./item-decisions.ts";
import type { TaskClosures } from "./schemas.ts";

/** The open items of the covered frameworks that have no open task other than `taskIds`. */
export async function previewTaskClosures(
  { db }: Context,
  view: ComplianceView,
  taskIds: string[],
): Promise<TaskClosures> {
  const frameworkIds = listCoveredFrameworkIds(view);
  const taskItemIds = db
    .select({ id: itemCves.itemId })
    .from(tasks)
    .innerJoin(itemCves, eq(itemCves.cveId, tasks.cveId))
    .where(and(eq(tasks.listId, view.list.id), equalsAny(tasks.id, taskIds)));
  const candidates = await db
    .select({
      id: frameworkItems.itemId,
      cveIds: frameworkItems.cveIds,
      matchKeys: frameworkItems.matchKeys,
    })
    .from(frameworkItems)
    .where(
      and(inArray(frameworkItems.itemId, taskItemIds), hasAnyMatch(listMatchKeys(frameworkIds))),
    );

  const selectedIds = new Set(taskIds);
  const closedItems = (await loadItemDecisions(db, view.list, candidates))
    .filter((decisions) => deriveAcknowledgement(decisions) === null)
    .filter((decisions) =>
      decisions.tasks.every(({ id, status }) => status !== "open" || selectedIds.has(id)),
    );
  const matchKeys = new Set(closedItems.flatMap(({ item }) => item.matchKeys));
  return {
    itemCount: closedItems.length,
    frameworks: FRAMEWORKS.filter(
      ({ id }) =>
        frameworkIds.includes(id) && listMatchKeys([id]).some((key) => matchKeys.has(key)),
    ),
  };
}
