import { z } from "zod";

export const matchTypeSchema = z.enum(["direct", "scope", "control"]).meta({ id: "MatchType" });

export const frameworkMatchSchema = z
  .object({
    id: z.string().describe("The framework's id."),
    matchType: matchTypeSchema,
    evidence: z.string().describe("The words that caused the match."),
    control: z.object({ id: z.string(), title: z.string() }).nullable(),
  })
  .meta({ id: "FrameworkMatch" });

export type FrameworkMatch = z.infer<typeof frameworkMatchSchema>;
