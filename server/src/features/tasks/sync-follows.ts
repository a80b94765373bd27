import { and, count, eq, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { chunk } from "es-toolkit";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { enqueueJobs, hasUnfinishedJobs } from "../../jobs/job-queue.ts";
import { chunkBySize } from "../../lib/chunk-by-size.ts";
import { createAlertsJob, PRIORITIES } from "../alerts/jobs.ts";
import { users } from "../auth/tables.ts";
import { epssScores } from "../epss/tables.ts";
import { cveProducts, followedProducts } from "../follows/tables.ts";
import { organisations } from "../orgs/tables.ts";
import { syncCveTasksJob } from "./jobs.ts";
import { isCandidateLink, isTaskOfFollow, syncTasks } from "./sync-tasks.ts";
import { tasks } from "./tables.ts";

/** These limits bound how long a transaction holds the locks of its lists. */
const FOLLOW_BATCH_SIZE = 25;
const TASK_BATCH_SIZE = 1000;

const CVE_BATCH_SIZE = 250;
const BURST_DELAY_SECONDS = 30;

interface FollowKey {
  id: string;
  listId: string;
}

const FOLLOW_KEY = { id: followedProducts.id, listId: followedProducts.listId };

/** Takes the locks of `withFollowList`, in its order: organisations before users. */
export async function lockLists(tx: Transaction, listIds: string[]): Promise<void> {
  for (const owners of [organisations, users]) {
    await tx
      .select({ id: owners.id })
      .from(owners)
      .where(equalsAny(owners.id, listIds))
      .orderBy(owners.id)
      .for("no key update");
  }
}

function withLockedLists(
  { db }: Context,
  follows: FollowKey[],
  run: (tx: Transaction, followIds: string[]) => Promise<void>,
): Promise<void> {
  const listIds = follows.map(({ listId }) => listId);
  const followIds = follows.map(({ id }) => id);
  return db.transaction(async (tx) => {
    await lockLists(tx, listIds);
    await run(tx, followIds);
  });
}

/** Syncs the tasks of added and changed follows: those of `listId`, or else of every list. */
export async function syncOutdatedFollows(context: Context, listId?: string): Promise<void> {
  const isOutdated = sql`${followedProducts.areTasksOutdated}`;
  const follows = await context.db
    .select(FOLLOW_KEY)
    .from(followedProducts)
    .where(and(isOutdated, listId ? eq(followedProducts.listId, listId) : undefined))
    .orderBy(followedProducts.listId);
  for (const batch of chunk(follows, FOLLOW_BATCH_SIZE)) {
    await withLockedLists(context, batch, async (tx, batchIds) => {
      const claimedRows = await tx
        .update(followedProducts)
        .set({ areTasksOutdated: false })
        .where(and(isOutdated, equalsAny(followedProducts.id, batchIds)))
        .returning({ id: followedProducts.id });
      await syncTasks(tx, { followIds: claimedRows.map(({ id }) => id) }, context.clock.now());
    });
  }
}

/** Applies the stored state of `cveIds` to every follow that has, or may get, a task for one. */
export async function syncCveTasks(context: Context, cveIds: string[]): Promise<void> {
  const { db, clock } = context;
  const pairs = union(
    db
      .select({ ...FOLLOW_KEY, cveId: cveProducts.cveId })
      .from(followedProducts)
      .innerJoin(cveProducts, isCandidateLink)
      .where(equalsAny(cveProducts.cveId, cveIds)),
    db
      .select({ ...FOLLOW_KEY, cveId: tasks.cveId })
      .from(followedProducts)
      .innerJoin(tasks, isTaskOfFollow)
      .where(equalsAny(tasks.cveId, cveIds)),
  ).as("pairs");
  const follows = await db
    .select({ id: pairs.id, listId: pairs.listId, taskCount: count() })
    .from(pairs)
    .groupBy(pairs.listId, pairs.id)
    .orderBy(pairs.listId);
  const batches = chunkBySize(follows, ({ taskCount }) => taskCount, TASK_BATCH_SIZE);
  for (const batch of batches) {
    // A large sync would delay a burst's pushes, which are more urgent than its tasks.
    if (
      batches.length > 1 &&
      (await hasUnfinishedJobs(db, createAlertsJob, PRIORITIES.otherBurst))
    ) {
      const request = { data: { cveIds }, startAfter: BURST_DELAY_SECONDS };
      return enqueueJobs(context.jobQueue, db, syncCveTasksJob, [request]);
    }
    await withLockedLists(context, batch, (tx, followIds) =>
      syncTasks(tx, { followIds, cveIds }, clock.now()),
    );
  }
}

/**
 * It compares state, so that a retry resumes and the scores are corrected after a missed import.
 */
export async function syncTaskEpss(context: Context): Promise<void> {
  const rows = await context.db
    .selectDistinct({ cveId: tasks.cveId })
    .from(tasks)
    .innerJoin(followedProducts, isTaskOfFollow)
    .leftJoin(epssScores, eq(epssScores.cveId, tasks.cveId))
    .where(sql`${tasks.epss} is distinct from ${epssScores.score}`);
  const cveIds = rows.map(({ cveId }) => cveId);
  for (const batchIds of chunk(cveIds, CVE_BATCH_SIZE)) await syncCveTasks(context, batchIds);
}
