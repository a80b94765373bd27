import { z } from "zod";

import { createPageSchema } from "../../http/pagination.ts";

const epssPointSchema = z
  .object({ date: z.iso.date(), score: z.number() })
  .meta({ id: "EpssPoint" });

export type EpssPoint = z.infer<typeof epssPointSchema>;

const epssMarkerSchema = z
  .object({ kind: z.enum(["kev_listing", "model_change"]), date: z.iso.date() })
  .meta({ id: "EpssMarker" });

export type EpssMarker = z.infer<typeof epssMarkerSchema>;

export const epssTrendSchema = z
  .object({
    cveId: z.string(),
    score: z.number().nullable().describe("The probability, 0 to 1. Null when not scored."),
    percentile: z.number().nullable().describe("0 to 1."),
    scoreDate: z.iso.date().nullable(),
    isStale: z.boolean().describe("The score is more than 3 days old."),
    sevenDayChange: z
      .number()
      .nullable()
      .describe("-1 to 1. Null across a model change or with less than 7 days of history."),
    points: z.array(epssPointSchema).describe("Each day that has a score, oldest first."),
    markers: z.array(epssMarkerSchema).describe("Events from the first point on, oldest first."),
  })
  .meta({ id: "EpssTrend" });

export type EpssTrend = z.infer<typeof epssTrendSchema>;

const epssIncreaseSchema = z
  .object({
    cveId: z.string(),
    productLabel: z.string().nullable(),
    kev: z.boolean(),
    score: z.number().describe("The current probability, 0 to 1."),
    previousScore: z.number().describe("The probability on `baselineDate`."),
    increase: z.number().describe("`score` minus `previousScore`."),
    sparkline: z
      .array(z.number())
      .describe("Daily scores under the current model, oldest first; a week of them for 1 day."),
  })
  .meta({ id: "EpssIncrease" });

export const epssIncreasePageSchema = createPageSchema(epssIncreaseSchema)
  .extend({
    scoreDate: z.iso.date().nullable().describe("Null before the first import."),
    baselineDate: z.iso
      .date()
      .nullable()
      .describe("The window's first imported day under the current model. Null without one."),
    isStale: z.boolean(),
  })
  .meta({ id: "EpssIncreasePage" });

export type EpssIncreasePage = z.infer<typeof epssIncreasePageSchema>;
