import { and, eq, gte, or, sql } from "drizzle-orm";
import { compact, isEqual, uniq } from "es-toolkit";

import { equalsAny, insertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { mapInSlices } from "../../lib/map-in-slices.ts";
import { buildEventRow } from "../decisions/decision-events.ts";
import { decisionEvents } from "../decisions/tables.ts";
import { loadLinkFixes } from "../follows/link-fixes.ts";
import { cveProducts, followedProducts } from "../follows/tables.ts";
import {
  applyEarlierAcknowledgements,
  removeAppliedAcknowledgements,
} from "./earlier-acknowledgements.ts";
import { loadTaskCves } from "./load-task-cves.ts";
import { planTask, type TaskFollow, type TaskInput } from "./plan-task.ts";
import { saveTaskRows } from "./save-task-rows.ts";
import { tasks } from "./tables.ts";
import { findOpeningReason, LOOKBACK_DAYS } from "./task-rules.ts";

/** The tasks to sync: those of some follows, and with `cveIds` only of these CVEs. */
interface SyncScope {
  followIds: string[];
  cveIds?: string[];
}

type Candidate = Pick<TaskInput, "follow" | "cveId" | "stored">;

export const isTaskOfFollow = and(
  eq(tasks.listId, followedProducts.listId),
  eq(tasks.productId, followedProducts.productId),
);

/** Joins a follow to the CVEs that `findOpeningReason` could accept. It accepts no others. */
export const isCandidateLink = and(
  eq(cveProducts.productId, followedProducts.productId),
  or(
    eq(cveProducts.isExploited, true),
    gte(
      cveProducts.publishedAt,
      sql`${followedProducts.createdAt} - make_interval(days => ${LOOKBACK_DAYS})`,
    ),
  ),
);

async function loadCandidates(
  tx: Transaction,
  { followIds, cveIds }: SyncScope,
): Promise<Candidate[]> {
  const isInScope = equalsAny(followedProducts.id, followIds);
  const follows: TaskFollow[] = await tx.select().from(followedProducts).where(isInScope);
  const storedRows = await tx
    .select({ followId: followedProducts.id, cveId: tasks.cveId, stored: tasks })
    .from(followedProducts)
    .innerJoin(tasks, isTaskOfFollow)
    .where(and(isInScope, cveIds && equalsAny(tasks.cveId, cveIds)));
  const linkRows = await tx
    .select({ followId: followedProducts.id, cveId: cveProducts.cveId })
    .from(followedProducts)
    .innerJoin(cveProducts, isCandidateLink)
    .where(and(isInScope, cveIds && equalsAny(cveProducts.cveId, cveIds)));

  const followsById = new Map(follows.map((follow) => [follow.id, follow]));
  const rows = [...linkRows.map((row) => ({ ...row, stored: undefined })), ...storedRows];
  // A stored task is added later, so it overwrites the candidate from its link.
  const rowsByKey = new Map(rows.map((row) => [`${row.followId} ${row.cveId}`, row]));
  return [...rowsByKey.values()].flatMap(({ followId, cveId, stored }) => {
    const follow = followsById.get(followId);
    return follow ? { follow, cveId, stored } : [];
  });
}

async function loadTaskInputs(tx: Transaction, scope: SyncScope): Promise<TaskInput[]> {
  const candidates = await loadCandidates(tx, scope);
  if (candidates.length === 0) return [];
  const cvesById = await loadTaskCves(tx, uniq(candidates.map(({ cveId }) => cveId)));
  // Fixes are large, so they are not loaded for a CVE that opens no task with any version.
  const inputs = candidates.flatMap((candidate) => {
    const { follow, cveId, stored } = candidate;
    const cve = cvesById.get(cveId);
    const bestStatus = follow.version === null ? null : "affected";
    if (cve === undefined) return [];
    if (!stored && findOpeningReason(cve, follow.createdAt, bestStatus) === null) return [];
    return { ...candidate, cve, productId: follow.productId };
  });
  const getFixes = await loadLinkFixes(tx, inputs);
  return inputs.map((input) => ({ ...input, fixes: getFixes(input) }));
}

/** Opens, updates and withdraws tasks by the stored CVEs. The follows' lists must be locked. */
export async function syncTasks(tx: Transaction, scope: SyncScope, now: Date): Promise<void> {
  const inputs = await loadTaskInputs(tx, scope);
  const plans = compact(
    await mapInSlices(inputs, (input) => {
      const plan = planTask(input, now);
      return plan && !isEqual(plan.row, input.stored) ? { ...plan, stored: input.stored } : null;
    }),
  );
  await saveTaskRows(
    tx,
    plans.map(({ row }) => row),
  );
  const eventRows = plans.flatMap(({ row: { id, listId }, event }) =>
    event ? buildEventRow({ listId, authorId: null, at: now }, { taskId: id, ...event }) : [],
  );
  await insertRows(tx, decisionEvents, eventRows);

  const openedRows = plans.flatMap(({ row, event }) =>
    event?.type === "opened" && row.status === "open" ? row : [],
  );
  await applyEarlierAcknowledgements(tx, openedRows);
  const reopenedRows = plans.flatMap(({ stored, event }) =>
    event?.reason === "exploited" && stored?.status === "resolved" ? stored : [],
  );
  await removeAppliedAcknowledgements(tx, { authorId: null, at: now }, reopenedRows, "exploited");
}
