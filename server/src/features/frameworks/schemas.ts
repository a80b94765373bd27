import { z } from "zod";

export const matchTypeSchema = z.enum(["direct", "scope", "control"]).meta({ id: "MatchType" });

export const frameworkMatchSchema = z
  .object({
    id: z.string().describe("The framework's id."),
    matchType: matchTypeSchema,
    evidence: z.string().describe("The reason, quoting the words that caused the match."),
    control: z.object({ id: z.string(), title: z.string() }).nullable(),
  })
  .meta({ id: "FrameworkMatch" });

export type FrameworkMatch = z.infer<typeof frameworkMatchSchema>;

export const productScopeSchema = z.enum(["followed", "all"]).meta({
  id: "ProductScope",
  description:
    "`followed` leaves out flaws that affect none of the followed products, unless none is followed. News of incidents and regulation always counts.",
});

export type ProductScope = z.infer<typeof productScopeSchema>;

export const scopeQuerySchema = z.object({ productScope: productScopeSchema.default("followed") });
