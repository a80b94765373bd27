import { eq, sql } from "drizzle-orm";
import { delay } from "es-toolkit";

import type { Context } from "../../../context.ts";
import { getOnlyRow } from "../../../db/database.ts";
import { HttpError } from "../../../gateways/http-error.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { sources } from "../../sources/tables.ts";
import {
  collectNvdPage,
  type NvdPage,
  type NvdPageCounts,
  type RecordListener,
  streamNvdPage,
} from "./parse-nvd-page.ts";

/** A page holds up to 2,000 records, and one record can list a thousand CPEs. */
const MAX_PAGE_BYTES = 200_000_000;
const PAGE_SIZE = 2000;
const PAGE_TIMEOUT_MS = 120_000;

/** NVD allows 5 requests in 30 seconds, or 50 with an API key. */
const API_KEY_RATE_FACTOR = 10;

export interface NvdClient {
  /** Throws for an empty page before `totalResults`, which NVD serves under load. */
  fetchPage(parameters: Record<string, string>): Promise<NvdPage>;
  /** Like `fetchPage`, but passes each record to `onRecord` and keeps none in memory. */
  streamPage(parameters: Record<string, string>, onRecord: RecordListener): Promise<NvdPageCounts>;
}

/** Reserves the source's next request time and waits for it. All clients and servers share it. */
async function waitForRateLimit(
  { config, clock, db }: Context,
  source: SourceDefinition,
): Promise<void> {
  const rateFactor = config.NVD_API_KEY ? API_KEY_RATE_FACTOR : 1;
  const intervalMs = (source.requestIntervalSeconds * 1000) / rateFactor;
  if (intervalMs === 0) return;

  const now = clock.now();
  const rows = await db
    .update(sources)
    .set({
      nextRequestAt: sql`greatest(${sources.nextRequestAt}, ${now}) + ${intervalMs} * interval '1 ms'`,
    })
    .where(eq(sources.id, source.id))
    .returning({ nextRequestAt: sources.nextRequestAt });
  await delay(Number(getOnlyRow(rows).nextRequestAt) - intervalMs - now.getTime());
}

/** NVD rejects an invalid key or parameter with an empty 404 and the reason in `message`. */
function appendNvdMessage(error: unknown, apiKey: string | undefined): unknown {
  if (!(error instanceof HttpError) || error.responseHeaders.message === undefined) return error;
  const message = String(error.responseHeaders.message);
  const safeMessage = apiKey ? message.replaceAll(apiKey, "[NVD_API_KEY]") : message;
  return new HttpError(`${error.message}: ${safeMessage}`, error.status, error.retryAfterSeconds);
}

export function createNvdClient(
  context: Context,
  source: SourceDefinition,
  timeoutMs: number = PAGE_TIMEOUT_MS,
): NvdClient {
  const apiKey = context.config.NVD_API_KEY;

  const streamPage: NvdClient["streamPage"] = async (parameters, onRecord) => {
    const url = new URL(source.url);
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
    if ("startIndex" in parameters) url.searchParams.set("resultsPerPage", String(PAGE_SIZE));

    await waitForRateLimit(context, source);
    const document = await context.gateways.http
      .streamDocument(url.href, { headers: { apiKey }, timeoutMs, maxBytes: MAX_PAGE_BYTES })
      .catch((error: unknown) => {
        throw appendNvdMessage(error, apiKey);
      });
    if (document === null) throw new Error("HTTP 304 for an unconditional request");

    const page = await streamNvdPage(document.body, onRecord);
    const startIndex = Number(parameters.startIndex ?? 0);
    if (page.recordCount === 0 && startIndex < page.totalResults) {
      throw new Error(
        `NVD page is empty at startIndex ${startIndex} of totalResults ${page.totalResults}`,
      );
    }
    return page;
  };

  return {
    streamPage,
    fetchPage: (parameters) => collectNvdPage((onRecord) => streamPage(parameters, onRecord)),
  };
}
