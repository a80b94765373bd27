import path from "node:path";
import { deserialize } from "node:v8";

import { limitAsync } from "es-toolkit";
import { Piscina } from "piscina";

import { mapInSlices } from "../../../lib/map-in-slices.ts";
import type { Entry } from "../../items/entry.ts";
import type { ParsedFeed } from "./parse-feed-document.ts";
import type { ParserParameters, SerializedFeed } from "./parser-thread.ts";

/** A slow document occupies one thread, and the other feeds use the rest. */
const THREAD_COUNT = 4;
const PARSE_TIMEOUT_SECONDS = 20;

const pool = new Piscina<ParserParameters, SerializedFeed>({
  // The compiler rewrites the extensions of imports only.
  filename: path.join(import.meta.dirname, `parser-thread${path.extname(import.meta.filename)}`),
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

async function deserializeFeed({ entryChunks, ...feed }: SerializedFeed): Promise<ParsedFeed> {
  const entryLists = await mapInSlices(entryChunks, (bytes): Entry[] => deserialize(bytes));
  return { ...feed, entries: entryLists.flat() };
}

async function runParser(
  parameters: ParserParameters,
  timeoutSeconds: number = PARSE_TIMEOUT_SECONDS,
): Promise<ParsedFeed> {
  const signal = AbortSignal.timeout(timeoutSeconds * 1000);
  try {
    return await deserializeFeed(await pool.run(parameters, { signal }));
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new Error(`Parsing exceeds ${timeoutSeconds} s`, { cause: error });
  }
}

/**
 * Runs `parseFeedDocument` off the event loop, and terminates the thread at the timeout. Calls wait
 * here and not in the pool's queue, so that waiting does not count toward the timeout.
 */
export const parseFeedInThread = limitAsync(runParser, THREAD_COUNT);
