import { z } from "zod";

import type { SourceRow } from "./tables.ts";

export const sourceStatusSchema = z.enum(["ok", "delayed", "pending"]).meta({ id: "SourceStatus" });

/** The first pattern that matches a stored cause gives the sentence that users read. */
const FAILURE_DESCRIPTIONS: [RegExp, string][] = [
  [/^HTTP (401|403).*/s, "The publisher refused the request."],
  [/^HTTP (404|410).*/s, "The feed has moved or was removed."],
  [/^HTTP 429.*/s, "The publisher asked for fewer requests."],
  [/^HTTP .*/s, "The publisher's site returned an error."],
  [/^Timed out.*/s, "The publisher's site timed out."],
  [
    /^(DNS lookup|Connection refused|Request failed).*/s,
    "The publisher's site could not be reached.",
  ],
  [/.*(Connection closed|is truncated|is cut off).*/s, "The feed was cut off before its end."],
  [/^Private address.*/s, "The feed is at a private address that this server may not contact."],
  [/^Response exceeds (.+)/s, "The feed is larger than the $1 limit."],
  [/^(Parsing exceeds|Document has \d+ entries).*/s, "The feed is too large or complex to read."],
  [/^Document is HTML.*/s, "The publisher sent a web page (HTML) instead of a feed."],
  [/^Document is an error.*/s, "The publisher sent an error notice instead of a feed."],
];

export function describeFailure(cause: string): string {
  const match = FAILURE_DESCRIPTIONS.find(([pattern]) => pattern.test(cause));
  return match === undefined ? "The latest update could not be read." : cause.replace(...match);
}

export function getSourceStatus(row: SourceRow): z.infer<typeof sourceStatusSchema> {
  if (row.consecutiveFailureCount > 0) return "delayed";
  return row.lastSuccessAt === null ? "pending" : "ok";
}
