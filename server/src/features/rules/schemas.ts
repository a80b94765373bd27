import { uniq } from "es-toolkit";
import { z } from "zod";

import { minExploitationSchema } from "../../lib/exploitation.ts";
import { severitySchema } from "../../lib/severity.ts";
import { FRAMEWORKS } from "../frameworks/frameworks.ts";
import { productIdSchema, productRefSchema } from "../products/schemas.ts";
import { normalizeKeywords, parseKeyword } from "./keyword.ts";
import { CHANNELS } from "./tables.ts";

const MAX_NAME_LENGTH = 60;
const MAX_KEYWORD_COUNT = 50;
const MAX_PRODUCT_COUNT = 200;
export const MAX_KEYWORD_LENGTH = 80;
const NAME_REQUIRED_MESSAGE = "Give the rule a name.";
const MIN_EPSS_MESSAGE = "The minimum EPSS must be between 0% and 100%.";

export const channelSchema = z.enum(CHANNELS).meta({ id: "Channel" });

function createKeywordsSchema(pluralName: string): z.ZodType<string[]> {
  return z
    .array(z.string())
    .overwrite(normalizeKeywords)
    .max(MAX_KEYWORD_COUNT, `A rule can have up to ${MAX_KEYWORD_COUNT} ${pluralName}.`)
    .refine(
      (keywords) => keywords.every((text) => parseKeyword(text).label.length <= MAX_KEYWORD_LENGTH),
      `A keyword can have up to ${MAX_KEYWORD_LENGTH} characters.`,
    )
    .describe("Commas and new lines separate keywords. Double quotes mean a whole word.");
}

function createSetSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.array(valueSchema).overwrite(uniq);
}

const frameworkIdSchema = z.string().refine((id) => FRAMEWORKS.some((known) => known.id === id), {
  error: (issue) => `“${String(issue.input)}” is not a framework that Sevline knows.`,
});

export const ruleConditionsSchema = z
  .object({
    keywords: createKeywordsSchema("keywords"),
    excludeKeywords: createKeywordsSchema("excluded keywords"),
    productsOnly: z.boolean().describe("Matches `keywords` in the affected products only."),
    productIds: z
      .array(productIdSchema)
      .overwrite(uniq)
      .max(MAX_PRODUCT_COUNT, `A rule can have up to ${MAX_PRODUCT_COUNT} products.`),
    includesFollowedProducts: z
      .boolean()
      .describe("Adds what the owner, or the team's organisation, follows to `productIds`."),
    sourceIds: createSetSchema(z.string()),
    severities: createSetSchema(severitySchema).describe(
      "Empty means all. The default is critical on the Free tier, and all on the others.",
    ),
    minEpss: z.number().min(0, MIN_EPSS_MESSAGE).max(1, MIN_EPSS_MESSAGE).nullable(),
    minExploitation: minExploitationSchema.nullable(),
    kevOnly: z.boolean(),
    frameworks: createSetSchema(frameworkIdSchema),
  })
  .partial()
  .meta({ id: "RuleConditions" });

export const ruleInputSchema = z
  .object({
    name: z
      .string(NAME_REQUIRED_MESSAGE)
      .trim()
      .min(1, NAME_REQUIRED_MESSAGE)
      .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`),
    ...ruleConditionsSchema.shape,
    channels: createSetSchema(channelSchema)
      .optional()
      .describe("The default is push. The inbox receives every alert."),
    orgTeamId: z.uuid().nullable().optional(),
    enabled: z.boolean().optional(),
  })
  .meta({ id: "RuleInput" });

export type RuleInput = z.output<typeof ruleInputSchema>;

export const ruleChangesSchema = ruleInputSchema.partial();

export type RuleChanges = z.output<typeof ruleChangesSchema>;

export const ruleSchema = z
  .object({
    id: z.string(),
    ownerId: z
      .string()
      .nullable()
      .describe("For a team's rule, the admin who routed it; null once they are not an admin."),
    name: z.string(),
    keywords: z.array(z.string()),
    excludeKeywords: z.array(z.string()),
    productsOnly: z.boolean(),
    productIds: z.array(z.string()),
    products: z.array(productRefSchema).describe("`productIds` with their names."),
    includesFollowedProducts: z.boolean(),
    sourceIds: z.array(z.string()),
    severities: z.array(severitySchema),
    minEpss: z.number().nullable(),
    minExploitation: minExploitationSchema.nullable(),
    kevOnly: z.boolean(),
    frameworks: z.array(z.string()),
    channels: z.array(channelSchema),
    orgTeamId: z.string().nullable(),
    enabled: z.boolean(),
    isPausedByPlan: z
      .boolean()
      .describe("The plan disabled the rule, and resumes it on its return."),
    createdAt: z.date(),
    lastMatchedAt: z.date().nullable(),
    isLimited: z.boolean().describe("The Free tier limits the rule to critical items and push."),
    isRouted: z.boolean().describe("The rule has a team, and belongs to its organisation."),
  })
  .meta({ id: "AlertRule" });

export type AlertRule = z.infer<typeof ruleSchema>;
