import { z } from "zod";

import { type Exploitation, exploitationSchema } from "../../../lib/exploitation.ts";
import { allProductIdsSchema, productRefsSchema } from "../../products/schemas.ts";

export const storySchema = z
  .object({
    itemCount: z.int(),
    sources: z
      .array(z.object({ id: z.string(), name: z.string() }))
      .describe("Of all its items, starting with the lead item's. `name` is the publisher's."),
    cveCount: z.int(),
    criticalCveCount: z.int().describe("How many of its per-CVE records are Critical."),
    isRecordGroup: z.boolean().describe("It has several items, and all are per-CVE records."),
    updatedAt: z.date().describe("Lists are ordered by it and then by `storyId`, descending."),
    kev: z.boolean(),
    kevDueDates: z.array(z.string()),
    exploitation: exploitationSchema,
    cvssScore: z.number().nullable(),
    epss: z.number().nullable(),
    products: productRefsSchema,
    productIds: allProductIdsSchema,
  })
  .describe("The items about one event, with the worst of their values.")
  .meta({ id: "Story" });

export type Story = z.infer<typeof storySchema>;

/** The stored form of a `Story`. */
export type StoryTotals = Omit<Story, "sources" | "updatedAt"> & { sourceIds: string[] };

/** The inputs of the briefing's ranking, other than severity and products. */
export interface StorySignals {
  exploitation: Exploitation;
  kev: boolean;
  /** The publication time of its newest KEV listing, in milliseconds since the epoch. */
  kevListedAtMs: number | null;
  /** An item names a CVE and its text mentions exploitation or a zero-day. */
  isReportedExploited: boolean;
  /** The publication time of the newest such item from a news source. */
  attackNewsAtMs: number | null;
  /** KEV and per-CVE feeds are not counted. */
  publisherCount: number;
  frameworks: string[];
}
