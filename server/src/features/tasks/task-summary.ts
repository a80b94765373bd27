import { subHours } from "date-fns/subHours";
import { and, eq, gte, inArray } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import type { TaskSummary } from "./schemas.ts";
import { tasks } from "./tables.ts";
import { buildTaskCondition, countWhere, type TaskList } from "./task-list.ts";

const CLOSED_PERIOD_HOURS = 30 * 24;

export async function getTaskSummary({ db, clock }: Context, list: TaskList): Promise<TaskSummary> {
  const isOpen = eq(tasks.status, "open");
  const periodStart = subHours(clock.now(), CLOSED_PERIOD_HOURS);
  const [products, closedCount] = await Promise.all([
    db
      .select({
        productId: tasks.productId,
        openCount: countWhere(isOpen),
        actNowCount: countWhere(and(isOpen, eq(tasks.priority, "now"))),
        notListedCount: countWhere(eq(tasks.status, "not_listed")),
        assignedCount: countWhere(and(isOpen, eq(tasks.assigneeId, list.user.id))),
      })
      .from(tasks)
      .where(
        and(
          buildTaskCondition(list, { status: "all" }),
          inArray(tasks.status, ["open", "not_listed"]),
        ),
      )
      .groupBy(tasks.productId),
    db.$count(tasks, and(eq(tasks.listId, list.id), gte(tasks.resolvedAt, periodStart))),
  ]);
  const actNowCount = sumBy(products, (product) => product.actNowCount);
  return {
    actNowCount,
    plannedCount: sumBy(products, ({ openCount }) => openCount) - actNowCount,
    closedCount,
    notListedCount: sumBy(products, ({ notListedCount }) => notListedCount),
    assignedToMeCount: sumBy(products, ({ assignedCount }) => assignedCount),
    isShared: list.id !== list.user.id,
    products,
  };
}
