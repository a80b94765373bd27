import { sql } from "drizzle-orm";
import { delay } from "es-toolkit";

import type { Context } from "../../src/context.ts";
import { getOnlyRow } from "../../src/db/database.ts";
import {
  deliverPushesJob,
  endQuietHoursJob,
  matchItemsJob,
} from "../../src/features/alerts/jobs.ts";
import { enqueueDuePollsJob, pollSourceJob } from "../../src/features/ingestion/jobs.ts";
import { assignStoriesJob } from "../../src/features/stories/jobs.ts";
import type { ReplayClock } from "./replay-clock.ts";

const CHECK_INTERVAL_MS = 100;

const AWAITED_JOB_NAMES = [
  enqueueDuePollsJob,
  pollSourceJob,
  assignStoriesJob,
  matchItemsJob,
  endQuietHoursJob,
  deliverPushesJob,
].map(({ name }) => name);

export interface ReplayPlayer {
  getStatus(): { time: Date; remainingHours: number; queuedHours: number };
  /** Runs in the background. A call during a running replay does nothing. */
  playHours(hourCount: number): void;
}

async function hasDueJobs({ db }: Context): Promise<boolean> {
  const { rows } = await db.execute<{ exists: boolean }>(sql`
    select exists (
      select from pgboss.job
      where name in ${AWAITED_JOB_NAMES} and state < 'completed' and start_after <= now()
    )`);
  return getOnlyRow(rows).exists;
}

/** Enqueues the due polls, and waits until their items are matched and pushed. */
export async function pollDueSources(context: Context): Promise<void> {
  const singletonKey = context.clock.now().toISOString();
  await context.jobQueue.send(enqueueDuePollsJob.name, {}, { singletonKey });
  while (await hasDueJobs(context)) await delay(CHECK_INTERVAL_MS);
}

export function createReplayPlayer(context: Context, clock: ReplayClock): ReplayPlayer {
  let queuedHours = 0;

  async function playQueuedHours(): Promise<void> {
    for (; queuedHours > 0; queuedHours -= 1) {
      clock.advanceOneHour();
      await context.jobQueue.send(endQuietHoursJob.name, {});
      await pollDueSources(context);
    }
  }

  return {
    getStatus: () => ({
      time: clock.now(),
      remainingHours: clock.getRemainingHours(),
      queuedHours,
    }),
    playHours(hourCount) {
      if (queuedHours > 0) return;
      queuedHours = Math.min(hourCount, clock.getRemainingHours());
      void playQueuedHours();
    },
  };
}
