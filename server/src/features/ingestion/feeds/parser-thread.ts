import { serialize } from "node:v8";

import { chunk } from "es-toolkit";

import { type ParsedFeed, parseFeedDocument } from "./parse-feed-document.ts";

const CHUNK_ENTRY_COUNT = 100;

export type ParserParameters = Parameters<typeof parseFeedDocument>;

/**
 * Receiving 20,000 entries as objects would deserialize them all synchronously on the event loop.
 */
export interface SerializedFeed extends Omit<ParsedFeed, "entries"> {
  entryChunks: Uint8Array[];
}

/** The entry point of a parser thread. A `Buffer` arrives in a thread as a `Uint8Array`. */
export default function parseFeedTask([document, ...rest]: ParserParameters): SerializedFeed {
  const { entries, ...feed } = parseFeedDocument(
    { ...document, body: Buffer.from(document.body) },
    ...rest,
  );
  return { ...feed, entryChunks: chunk(entries, CHUNK_ENTRY_COUNT).map(serialize) };
}
