import { z } from "zod";

import { EVIDENCE_KINDS } from "./exploit-evidence.ts";

/** Of two events on one date, the kind that comes first here is listed first. */
export const EVENT_KINDS = [
  ...EVIDENCE_KINDS,
  "epss_increase",
  "score_change",
  "published",
] as const;

export const timelineEventSchema = z
  .object({
    kind: z.enum(EVENT_KINDS),
    date: z
      .string()
      .nullable()
      .describe("An ISO 8601 time or date. Null for evidence that predates its source's import."),
    isFirstSeen: z.boolean().describe("The source gives no date; `date` is when Sevline saw it."),
    label: z.string().nullable().describe("The CNA, the scorer, the module or the link's host."),
    url: z.string().nullable(),
    previousScore: z.number().nullable(),
    score: z
      .number()
      .nullable()
      .describe("CVSS, or EPSS from 0 to 1. For `published`, the earliest known CVSS score."),
  })
  .meta({ id: "TimelineEvent" });

export type TimelineEvent = z.infer<typeof timelineEventSchema>;

export type EventFields = Partial<TimelineEvent> & Pick<TimelineEvent, "kind" | "date">;

export function buildEvent(fields: EventFields): TimelineEvent {
  return {
    isFirstSeen: false,
    label: null,
    url: null,
    previousScore: null,
    score: null,
    ...fields,
  };
}
