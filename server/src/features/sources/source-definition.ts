import { z } from "zod";

export const sourceTypeSchema = z
  .enum(["government", "international", "vendor", "industry", "compliance"])
  .meta({ id: "SourceType" });

export type SourceType = z.infer<typeof sourceTypeSchema>;

/** One element of the sources file. */
export const sourceDefinitionSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** The name on feed cards, where `name` is too long. */
  shortName: z.string().min(1).optional(),
  type: sourceTypeSchema,
  feedKind: z.enum(["rss", "json", "api"]),
  url: z.url({ protocol: /^https?$/ }),
  active: z.boolean().default(true),
  parserId: z.enum(["feed", "nvd", "kev", "epss"]).default("feed"),
  pollIntervalSeconds: z.int().min(1).default(900),
  /** Tags that every item of the source gets. */
  tags: z.array(z.string()).default([]),
  /** Frameworks whose dedicated regulator publishes the source. */
  frameworks: z.array(z.string()).default([]),
  /** The vendor whose advisories the source carries; it counts as a product of each item. */
  vendor: z.string().optional(),
  /** The source has an entry for each CVE, so Latest shows only its critical items. */
  isPerCveFeed: z.boolean().default(false),
});

export type SourceDefinition = z.output<typeof sourceDefinitionSchema>;
