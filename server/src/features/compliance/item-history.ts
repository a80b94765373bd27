import { and, eq } from "drizzle-orm";
import { groupBy, orderBy, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { listDecisionEvents, type StoredDecisionEvent } from "../decisions/decision-events.ts";
import { type ItemRow, items } from "../items/tables.ts";
import { tasks } from "../tasks/tables.ts";
import type { TaskList } from "../tasks/task-list.ts";
import { listLinkedTasks, loadItemDecisions } from "./item-decisions.ts";
import type { ItemEvent, ItemHistory } from "./schemas.ts";

type HistoryItem = Pick<ItemRow, "id" | "cveIds" | "products">;

type TaskRef = { id: string; cveId: string; productId: string };

type SubjectEvent = StoredDecisionEvent & { task?: TaskRef };

export function getProductName({ products }: Pick<ItemRow, "products">, productId: string): string {
  return products.find(({ id }) => id === productId)?.name ?? productId;
}

/** Equal for the events that one write recorded for several tasks. */
function getFoldKey({ task, id, changeId, at, type, reason, version }: SubjectEvent): string {
  return JSON.stringify(task ? [changeId, at, type, reason, version] : id);
}

function foldEvents(item: HistoryItem, events: SubjectEvent[]): ItemEvent[] {
  const foldedEvents = new Map<string, ItemEvent>();
  for (const event of orderBy(events, ["id"], ["desc"])) {
    const key = getFoldKey(event);
    const folded = foldedEvents.get(key) ?? { ...event, tasks: [] };
    if (event.task) {
      folded.tasks.push({
        cveId: event.task.cveId,
        productName: getProductName(item, event.task.productId),
      });
    }
    foldedEvents.set(key, folded);
  }
  return [...foldedEvents.values()];
}

/**
 * Returns a function that lists the history of one of `historyItems`, newest first: its own events,
 * and those of its CVEs' tasks, regardless of their current status.
 */
export async function loadHistoryLookup(
  executor: Executor,
  orgId: string,
  historyItems: HistoryItem[],
): Promise<(item: HistoryItem) => ItemEvent[]> {
  const taskRows = await executor
    .select({ id: tasks.id, cveId: tasks.cveId, productId: tasks.productId })
    .from(tasks)
    .where(
      and(
        eq(tasks.listId, orgId),
        equalsAny(tasks.cveId, uniq(historyItems.flatMap(({ cveIds }) => cveIds))),
      ),
    );
  const events = [
    ...(await listDecisionEvents(executor, orgId, { itemIds: historyItems.map(({ id }) => id) })),
    ...(await listDecisionEvents(executor, orgId, { taskIds: taskRows.map(({ id }) => id) })),
  ];
  const tasksByCveId = groupBy(taskRows, ({ cveId }) => cveId);
  const eventsBySubjectId = groupBy(events, ({ itemId, taskId }) => itemId ?? taskId ?? "");

  return (item) => {
    const taskEvents = item.cveIds
      .flatMap((cveId) => tasksByCveId[cveId] ?? [])
      .flatMap((task) => (eventsBySubjectId[task.id] ?? []).map((event) => ({ ...event, task })));
    return foldEvents(item, [...(eventsBySubjectId[item.id] ?? []), ...taskEvents]);
  };
}

export async function getItemHistory(
  executor: Executor,
  list: TaskList,
  itemId: string,
): Promise<ItemHistory> {
  const [item] = await executor
    .select({ id: items.id, cveIds: items.cveIds, products: items.products })
    .from(items)
    .where(eq(items.id, itemId));
  if (item === undefined) throw createNotFoundError("item");
  const listEvents = await loadHistoryLookup(executor, list.id, [item]);
  const itemDecisions = await loadItemDecisions(executor, list, [item]);
  return {
    events: listEvents(item),
    linkedTaskCount: itemDecisions.flatMap(listLinkedTasks).length,
  };
}
