import { addSeconds } from "date-fns/addSeconds";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { z } from "zod";

import { findUnusualPublicationGap } from "./publication-days.ts";
import type { SourceRow } from "./tables.ts";

export const sourceStatusSchema = z.enum(["ok", "delayed", "pending"]).meta({ id: "SourceStatus" });

export const delayKindSchema = z
  .enum(["failing", "unpolled", "silent"])
  .meta({ id: "SourceDelayKind" });

/**
 * How late a poll may be, as during a deploy or a long import, before polling is reported as
 * stopped.
 */
const POLL_GRACE_SECONDS = 3600;

interface SourceDelay {
  kind: z.infer<typeof delayKindSchema>;
  /** A sentence for users. */
  reason: string;
}

interface SourceHealth {
  status: z.infer<typeof sourceStatusSchema>;
  delay: SourceDelay | null;
}

/** The first pattern that matches a stored cause selects the user-facing message. */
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

function describeFailure(cause: string): string {
  const match = FAILURE_DESCRIPTIONS.find(([pattern]) => pattern.test(cause));
  return match === undefined ? "The latest update could not be read." : cause.replace(...match);
}

function findDelay(row: SourceRow, now: Date): SourceDelay | null {
  const { lastFetchedAt, definition } = row;
  if (row.consecutiveFailureCount > 0) {
    return { kind: "failing", reason: describeFailure(row.lastError ?? "") };
  }
  if (lastFetchedAt === null) return null;

  if (now > addSeconds(lastFetchedAt, definition.pollIntervalSeconds + POLL_GRACE_SECONDS)) {
    const duration = formatDistanceStrict(now, lastFetchedAt, { roundingMethod: "floor" });
    return { kind: "unpolled", reason: `Sevline has not checked this source for ${duration}.` };
  }
  const gapDays = findUnusualPublicationGap(row.publicationDays, now);
  if (gapDays === null) return null;
  const reason = `Nothing new for ${gapDays} days, far longer than usual. The feed may have moved.`;
  return { kind: "silent", reason };
}

export function getSourceHealth(row: SourceRow, now: Date): SourceHealth {
  const delay = findDelay(row, now);
  if (delay !== null) return { status: "delayed", delay };
  return { status: row.lastSuccessAt === null ? "pending" : "ok", delay };
}
