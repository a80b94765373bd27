import { addSeconds } from "date-fns/addSeconds";
import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { HttpError } from "../../gateways/http-error.ts";
import { enqueueJobs } from "../../jobs/job-queue.ts";
import { getErrorMessage } from "../../lib/error-message.ts";
import { cleanText, truncateText } from "../../lib/plain-text.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import { keepLatestDays } from "../sources/publication-days.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import { type SourceRow, sources } from "../sources/tables.ts";
import { type ImportCounts, type ImportResult, isInterruption } from "./importer.ts";
import { IMPORTERS } from "./importers.ts";
import { enqueueDuePollsJob } from "./jobs.ts";

const MAX_RETRY_DELAY_SECONDS = 3600;
/** Lets the running poll's job complete, since a source can have only one. */
const BACKLOG_DELAY_SECONDS = 1;
const ERROR_LOG_FAILURE_COUNT = 3;
const CAUSE_MAX_LENGTH = 300;

type PollResult = { status: "ok"; counts: ImportCounts } | { status: "failed"; cause: string };

async function finishPoll(
  { db, clock, jobQueue }: Context,
  sourceId: string,
  delaySeconds: number,
  changes: Partial<SourceRow>,
): Promise<void> {
  const lastFetchedAt = clock.now();
  const nextPollAt = addSeconds(lastFetchedAt, delaySeconds);
  await db.transaction(async (tx) => {
    await tx
      .update(sources)
      .set({ ...changes, lastFetchedAt, nextPollAt })
      .where(eq(sources.id, sourceId));
    await enqueueJobs(jobQueue, tx, enqueueDuePollsJob, [
      { data: {}, startAfter: delaySeconds, singletonKey: nextPollAt.toISOString() },
    ]);
  });
}

/**
 * After the first import, a new or edited entry is recorded under today's date, regardless of its
 * own.
 */
function listPublicationDays(
  state: SourceRow,
  { counts, publicationDays = [] }: ImportResult,
  now: Date,
): string[] {
  const hasChanges = state.lastSuccessAt !== null && counts.stored + counts.updated > 0;
  const changeDays = hasChanges ? [toUtcDate(now)] : [];
  return keepLatestDays([...state.publicationDays, ...publicationDays, ...changeDays]);
}

async function recordSuccess(
  context: Context,
  source: SourceDefinition,
  state: SourceRow,
  result: ImportResult,
): Promise<PollResult> {
  const { counts, validators, syncCursor, hasBacklog } = result;
  const delaySeconds = hasBacklog ? BACKLOG_DELAY_SECONDS : source.pollIntervalSeconds;
  await finishPoll(context, source.id, delaySeconds, {
    etag: validators?.etag,
    lastModified: validators?.lastModified,
    syncCursor,
    publicationDays: listPublicationDays(state, result, context.clock.now()),
    lastSuccessAt: context.clock.now(),
    lastError: null,
    consecutiveFailureCount: 0,
  });
  context.logger.info({ sourceId: source.id, ...counts }, "Source polled");
  return { status: "ok", counts };
}

async function recordFailure(
  context: Context,
  source: SourceDefinition,
  failureCount: number,
  error: unknown,
): Promise<PollResult> {
  const cause = truncateText(cleanText(getErrorMessage(error)), CAUSE_MAX_LENGTH);
  const backoffSeconds = source.pollIntervalSeconds * 2 ** (failureCount - 1);
  const retryAfterSeconds = error instanceof HttpError ? error.retryAfterSeconds : null;
  const delaySeconds = Math.min(
    Math.max(backoffSeconds, retryAfterSeconds ?? 0),
    MAX_RETRY_DELAY_SECONDS,
  );

  await finishPoll(context, source.id, delaySeconds, {
    lastError: cause,
    consecutiveFailureCount: failureCount,
  });
  const level = failureCount >= ERROR_LOG_FAILURE_COUNT ? "error" : "warn";
  context.logger[level](
    { sourceId: source.id, cause, failureCount, delaySeconds },
    "Source poll failed",
  );
  return { status: "failed", cause };
}

/** Polls a source now, due or not, records the result and schedules the next poll. */
export async function pollSource(context: Context, sourceId: string): Promise<PollResult> {
  const source = context.sources.get(sourceId);
  const [state] = await context.db.select().from(sources).where(eq(sources.id, sourceId));
  if (source === undefined || state === undefined)
    throw new Error(`Unknown sourceId "${sourceId}"`);

  const importSource = IMPORTERS[source.parserId];
  return importSource(context, source, state).then(
    (result) =>
      result.error === undefined
        ? recordSuccess(context, source, state, result)
        : recordFailure(context, source, 1, result.error),
    (error: unknown) => {
      // The error is local to this server, so the source gets no backoff: the job is retried within
      // seconds.
      if (isInterruption(error)) throw error;
      return recordFailure(context, source, state.consecutiveFailureCount + 1, error);
    },
  );
}
