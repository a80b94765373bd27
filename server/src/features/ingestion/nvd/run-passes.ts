import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { delay } from "es-toolkit";

import { HttpError } from "../../../gateways/http-error.ts";
import { finishImport, type ImportCounts, type ImportResult, isInterruption } from "../importer.ts";
import type { NvdPass, NvdPoll } from "./nvd-poll.ts";

/** A longer backlog continues in the next poll, so that the source's status stays current. */
const MAX_POLL_SECONDS = 240;
const MAX_PAGE_ATTEMPTS = 3;
/** Two retries then span more than the 30 seconds over which NVD counts requests. */
const RETRY_DELAY_INTERVALS = 2;
/** When this many passes have failed, NVD is treated as unavailable and the poll ends. */
const MAX_FAILED_PASSES = 2;
/** NVD returns 403 when it throttles. */
const TRANSIENT_CLIENT_STATUSES = [403, 408, 429];

type PageResult = { pass: NvdPass } & ({ counts: ImportCounts } | { error: unknown });

/** Reads one page of the first pass that has one. Returns null when none has. */
async function readNextPage(passes: NvdPass[]): Promise<PageResult | null> {
  for (const pass of passes) {
    try {
      const counts = await pass.readPage();
      if (counts !== null) return { pass, counts };
    } catch (error) {
      if (isInterruption(error)) throw error;
      return { pass, error };
    }
  }
  return null;
}

function isRetryable(error: unknown): boolean {
  const status = error instanceof HttpError ? error.status : null;
  return status === null || status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
}

function hasRetryAfter(error: unknown): boolean {
  return error instanceof HttpError && Boolean(error.retryAfterSeconds);
}

/**
 * Assigns each request to the first of `passes` that has a page to read, so a pass waits for at
 * most one request of a later pass. A pass whose page keeps failing stops, and the others continue.
 */
export async function runPasses(
  { context: { clock, logger }, source, startedAt }: NvdPoll,
  passes: NvdPass[],
): Promise<ImportResult> {
  const pageCounts: ImportCounts[] = [];
  const failureCounts = new Map<NvdPass, number>();
  const failures: { pass: NvdPass; error: unknown }[] = [];
  let hasBacklog = false;

  while (!hasBacklog && failures.length < MAX_FAILED_PASSES) {
    const activePasses = passes.filter(
      (pass) => !failures.some((failure) => failure.pass === pass),
    );
    const result = await readNextPage(activePasses);
    if (result === null) break;
    if ("counts" in result) {
      pageCounts.push(result.counts);
      failureCounts.delete(result.pass);
      hasBacklog = differenceInSeconds(clock.now(), startedAt) >= MAX_POLL_SECONDS;
      continue;
    }

    const { pass, error } = result;
    const failureCount = (failureCounts.get(pass) ?? 0) + 1;
    failureCounts.set(pass, failureCount);
    logger.warn({ sourceId: source.id, passId: pass.id, failureCount, error }, "NVD page failed");
    if (hasRetryAfter(error)) return finishImport(pageCounts, error);
    if (failureCount >= MAX_PAGE_ATTEMPTS || !isRetryable(error)) failures.push(result);
    else await delay(RETRY_DELAY_INTERVALS * source.requestIntervalSeconds * 1000);
  }

  const error = failures.find(({ pass }) => !pass.isOptional)?.error;
  return { ...finishImport(pageCounts, error), hasBacklog };
}
