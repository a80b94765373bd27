import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { termGroupsSchema, termRuleSchema } from "../../lib/term-rules.ts";

const topicSchema = z.enum([
  "vulnerability",
  "incident",
  "breach",
  "supply-chain",
  "access",
  "recovery",
]);

const controlSchema = z.strictObject({
  id: z.string(),
  title: z.string(),
  /** The main topic comes first. */
  topics: z.tuple([topicSchema], topicSchema),
  /** A control narrower than its topic has rules of its own, which take precedence. */
  rules: z.array(termRuleSchema).default([]),
});

export const PLACEHOLDER_PATTERN = /\{([a-z0-9-]+)\}/g;

/** In `reason`, `{event}` is a name from `events`, and `{group}` the item's words for that group. */
const matchRuleSchema = termRuleSchema
  .extend({ reason: z.string() })
  .refine(
    ({ reason, inTitle, inText }) =>
      [...reason.matchAll(PLACEHOLDER_PATTERN)].every(([, name = ""]) =>
        ["event", ...inTitle, ...inText].includes(name),
      ),
    "reason has a placeholder that is not `event` or a group in inTitle or inText",
  );

const frameworkSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  shortName: z.string(),
  subject: z.string(),
  region: z.string(),
  bodies: z.array(z.string()),
  description: z.string(),
  matchesKevListings: z.boolean(),
  controls: z.array(controlSchema).min(1),
  direct: z.array(matchRuleSchema).min(1),
  scope: z.array(matchRuleSchema),
});

export type FrameworkDefinition = z.infer<typeof frameworkSchema>;
export type MatchRule = z.infer<typeof matchRuleSchema>;
export type ControlTopic = z.infer<typeof topicSchema>;

export const FRAMEWORK_DATA = readDataFile(
  "frameworks.json",
  z.strictObject({
    frameworks: z.array(frameworkSchema),
    topics: z.array(z.strictObject({ topic: topicSchema, rule: termRuleSchema })),
    /** In order of precedence. */
    events: z.array(z.strictObject({ name: z.string(), rule: termRuleSchema })),
    groups: termGroupsSchema,
  }),
);
