import { type ParsedFeed, parseFeedDocument } from "./parse-feed-document.ts";

export type ParserParameters = Parameters<typeof parseFeedDocument>;

/** The entry point of a parser thread. A `Buffer` arrives in a thread as a `Uint8Array`. */
export default function parseFeedTask([document, ...rest]: ParserParameters): ParsedFeed {
  return parseFeedDocument({ ...document, body: Buffer.from(document.body) }, ...rest);
}
